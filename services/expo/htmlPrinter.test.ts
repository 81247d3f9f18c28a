import { PAPER_DIMENSIONS } from '@/domain/export/exportFormats';
import { createId } from '@/test/builders';
import { createFakeFileSystem } from '@/test/fakes/fakeFileSystem';

import { createHtmlPrinter } from './htmlPrinter';

jest.useFakeTimers();

/** Like expo-print on Android, the fake creates its output file before it renders. */
function createPrinter() {
  const fileSystem = createFakeFileSystem();
  const renderPdf = jest.fn(async ({ html }) => Buffer.from(`PDF of ${html}`));
  async function printToFile(options) {
    const file = new fileSystem.File(fileSystem.Paths.cache, 'Print', `${createId()}.pdf`);
    file.create();
    file.write(await renderPdf(options));
    return { uri: file.uri };
  }
  const printHtml = createHtmlPrinter(printToFile, fileSystem);
  return { fileSystem, renderPdf, printOnA4: (html) => printHtml(html, PAPER_DIMENSIONS.a4) };
}

it('passes the paper size in points and a fixed text zoom', async () => {
  const { printOnA4, renderPdf } = createPrinter();

  await printOnA4('page');

  expect(renderPdf).toHaveBeenCalledWith({ html: 'page', width: 595, height: 842, textZoom: 100 });
});

it('returns the printed bytes and deletes their file', async () => {
  const { printOnA4, fileSystem } = createPrinter();

  expect(Buffer.from(await printOnA4('page')).toString()).toBe('PDF of page');

  expect(fileSystem.listUris()).toEqual([]);
});

it('deletes the file that a failed job leaves', async () => {
  const { printOnA4, renderPdf, fileSystem } = createPrinter();
  renderPdf.mockRejectedValueOnce(new Error('Rendering failed'));

  await expect(printOnA4('page')).rejects.toThrow('Rendering failed');

  expect(fileSystem.listUris()).toEqual([]);
});

it('starts the next job only when one that never settles has timed out', async () => {
  const { printOnA4, renderPdf } = createPrinter();
  renderPdf.mockReturnValueOnce(new Promise(() => {}));
  const results = Promise.allSettled([printOnA4('first'), printOnA4('second')]);

  await jest.advanceTimersByTimeAsync(119_999);
  expect(renderPdf).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);

  expect((await results).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
