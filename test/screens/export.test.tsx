import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { createFakeServices } from '@/test/fakes/fakeServices';
import { finishTransitions, pressControl, renderApp } from '@/test/renderApp';
import { parseCsv } from '@/test/runExport';
import { createProjectContents } from '@/test/sheetBuilders';

const SCENE = { columns: [{ timing: '1 1 2 2' }] };

const createServices = (scenes = [SCENE]) => createFakeServices([createProjectContents(scenes)]);
const getPreviewHtml = ({ HtmlPreview }) => HtmlPreview.mock.lastCall[0].html;
const readSharedFile = ({ fileSystem, sharing }) =>
  fileSystem.readFile(sharing.shareAsync.mock.lastCall[0]);

async function openExportFromMenu(cardName) {
  await pressControl(`More for ${cardName}`);
  await pressControl('Export');
}

async function renderProjectExport(services) {
  await renderApp(services);
  await openExportFromMenu('Fox and Lantern');
  return services;
}

async function renderLibraryBackup(projects) {
  const services = await createFakeServices(projects);
  await renderApp(services);
  await pressControl('Settings');
  await pressControl('Back up all projects');
  return services;
}

describe('options', () => {
  it('starts with the scene whose menu opened it, and offers its project', async () => {
    await renderApp(await createServices([{ name: 'Opening' }, SCENE]));
    await pressControl(/^Fox and Lantern,/);

    await openExportFromMenu('The leap');
    expect(screen.getByText('Fox and Lantern - The leap.pdf')).toBeOnTheScreen();

    await pressControl('Project', 'radio');
    expect(screen.getByText('4 pages')).toBeOnTheScreen();
  });

  it('asks which scene to export when it was opened for a project', async () => {
    await renderProjectExport(await createServices([SCENE, { name: 'Landing' }]));

    await pressControl('Scene', 'radio');
    await pressControl('Landing, 96 frames');

    expect(screen.getByText('Fox and Lantern - Landing.pdf')).toBeOnTheScreen();
  });

  it('prints on the paper size that was chosen before the last launch', async () => {
    const services = await renderProjectExport(await createServices());
    await pressControl('Letter', 'radio');
    screen.unmount();

    await renderProjectExport(services);
    await pressControl('Share');

    expect(services.printHtml.mock.lastCall[1]).toEqual({ width: 612, height: 792 });
  });

  it('uses A4 when the settings cannot be read', async () => {
    const services = await createServices();
    services.settingsStorage.getItem.mockRejectedValue(new Error('Read failed'));

    await renderProjectExport(services);

    expect(screen.getByRole('radio', { name: 'A4' })).toBeChecked();
  });
});

describe('preview', () => {
  it('builds only the page that it shows', async () => {
    const services = await renderProjectExport(await createServices());

    await pressControl('Next page');

    expect(getPreviewHtml(services).match(/Page \d of \d/g)).toEqual(['Page 2 of 2']);
  });

  it('counts the entries past the end of a scene', async () => {
    await renderProjectExport(await createServices([{ ...SCENE, lengthFrames: 1 }]));

    expect(screen.getByText(/^2 entries run past the end/)).toBeOnTheScreen();
  });

  it('lists the labels that XDTS changes', async () => {
    await renderProjectExport(await createServices([{ columns: [{ timing: 'A B C D' }] }]));
    await pressControl('XDTS', 'radio');

    await pressControl(/^4 labels renumbered/);

    expect(screen.getByText('D → 4')).toBeOnTheScreen();
  });

  it('exports a project without scenes only as JSON', async () => {
    await renderProjectExport(await createServices([]));
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();

    await pressControl('JSON', 'radio');

    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  it('retries when a scene cannot be read', async () => {
    const services = await createServices();
    await renderApp(services);
    jest
      .spyOn(services.database, 'executeStatement')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await openExportFromMenu('Fox and Lantern');

    await pressControl('Retry');

    expect(screen.getByText('2 pages')).toBeOnTheScreen();
  });
});

describe('saving and sharing', () => {
  it('keeps Save to files when sharing is unavailable', async () => {
    const services = await createServices();
    services.sharing.isAvailableAsync.mockResolvedValue(false);
    await renderProjectExport(services);

    await pressControl('Save to files');

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
    expect(screen.getByText('Saved to your files')).toBeOnTheScreen();
  });

  it.each(['Save to files', 'Share'])(
    'shows no message after a cancelled %s',
    async (buttonName) => {
      const services = await renderProjectExport(await createServices());
      services.fileSystem.cancelNextPick();

      await pressControl(buttonName);

      expect(services.printHtml).toHaveBeenCalled();
      expect(screen.queryByText(/Saved|Shared|couldn’t/)).toBeNull();
    },
  );

  it('opens one share sheet for a double tap', async () => {
    const services = await renderProjectExport(await createServices());

    times(2, () => fireEvent.press(screen.getByRole('button', { name: 'Share' })));
    await finishTransitions();

    expect(services.sharing.shareAsync).toHaveBeenCalledTimes(1);
  });

  it.each([
    [
      'printing fails',
      ({ printHtml }) => printHtml.mockRejectedValue(new Error()),
      /PDF couldn’t be made/,
    ],
    ['storage is full', ({ fileSystem }) => fileSystem.limitStorage(10), /free storage/],
  ])('shows an error and leaves no file when %s', async (_title, causeFailure, expectedMessage) => {
    const services = await renderProjectExport(await createServices());
    causeFailure(services);

    await pressControl('Save to files');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.fileSystem.listUris()).toEqual([]);
  });

  it.each(['Cancel', 'Back'])('abandons a running export on %s', async (buttonName) => {
    const services = await renderProjectExport(await createServices());
    let finishPrinting;
    services.printHtml.mockReturnValue(new Promise((resolve) => (finishPrinting = resolve)));
    await pressControl('Share');
    expect(screen.getByRole('progressbar', { name: 'Exporting' })).toBeOnTheScreen();

    await pressControl(buttonName);
    expect(screen.queryByText(/Exporting|couldn’t/)).toBeNull();
    finishPrinting(Buffer.from('%PDF'));
    await finishTransitions();

    expect(services.fileSystem.listUris()).toEqual([]);
    expect(services.sharing.shareAsync).not.toHaveBeenCalled();
  });

  it('uses a changed frame rate in the PDF and the CSV', async () => {
    const services = await renderProjectExport(await createServices());
    await pressControl('Back');
    await pressControl(/^Fox and Lantern,/);
    await pressControl('24 fps');
    await pressControl('12', 'radio');
    await pressControl('Save');

    await openExportFromMenu('The leap');
    await pressControl('Share');
    await pressControl('CSV', 'radio');
    await pressControl('Share');

    const printedText = services.printHtml.mock.lastCall[0].replace(/(<[^>]+>)+/g, ' ');
    expect(printedText).toContain(' 49 00:00:04:00 ');
    expect(parseCsv(readSharedFile(services))[49].slice(0, 2)).toEqual(['49', '00:00:04:00']);
  });
});

describe('backing up all projects', () => {
  it('writes every project with its own scenes', async () => {
    const services = await renderLibraryBackup([
      createProjectContents([], { name: 'Empty' }),
      createProjectContents([SCENE]),
    ]);

    await pressControl('Share');

    expect(JSON.parse(readSharedFile(services)).projects).toMatchObject([
      { name: 'Empty', scenes: [] },
      { name: 'Fox and Lantern', scenes: [{ name: 'The leap' }] },
    ]);
  });

  it('explains that an empty library has nothing to back up', async () => {
    await renderLibraryBackup([]);

    expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
  });

  it('refuses more than 20 MB, and offers one project and then one scene', async () => {
    // Each character takes 3 bytes, so the backup is too large in bytes but not in characters.
    const markers = times(14_000, () => ({ text: '絵'.repeat(200) }));
    await renderLibraryBackup([createProjectContents([{ markers }, { name: 'Landing', markers }])]);
    expect(screen.getByText(/^This backup is too large \(20\.\d MB\)/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();

    await pressControl('Back up one project');
    await pressControl('Fox and Lantern, 2 scenes');
    await pressControl('Export one scene');
    await pressControl('Landing, 96 frames');

    expect(screen.getByText('Fox and Lantern - Landing.json')).toBeOnTheScreen();
  });
});
