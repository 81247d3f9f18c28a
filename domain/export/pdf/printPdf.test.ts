import times from 'lodash/times';

import { printTaggedPages, readPageTags } from '@/test/fakes/fakePrinter';
import { planTestExport, writePlan } from '@/test/runExport';
import { createProjectContents } from '@/test/sheetBuilders';

const LONGEST_SCENE = { lengthFrames: 86_400 };
const SCENE_OF_200_PAGES = { lengthFrames: 9_600 };

const planPdf = (...scenes) => planTestExport('pdf', createProjectContents(scenes));

it('prints 2,000 pages in parts of 25 and merges them in order', async () => {
  const printHtml = jest.fn(printTaggedPages);

  const bytes = await writePlan(await planPdf(LONGEST_SCENE, SCENE_OF_200_PAGES), { printHtml });

  const partPageCounts = printHtml.mock.calls.map(([html]) => html.match(/<svg/g).length);
  expect(partPageCounts).toEqual(Array(80).fill(25));
  expect(await readPageTags(bytes)).toEqual(times(2000, (index) => `Page ${index + 1} of 2000`));
});

it.each([
  ['one more frame', { lengthFrames: 9_601 }],
  ['a page of notes', { ...SCENE_OF_200_PAGES, markers: [{ text: 'W'.repeat(200) }] }],
])('refuses 2,000 pages and %s before printing', async (_title, scene) => {
  await expect(planPdf(LONGEST_SCENE, scene)).rejects.toMatchObject({
    limitName: 'pagesPerPdf',
    receivedValue: 2001,
  });
});

it('prints no further part once the progress reporter rejects', async () => {
  const printHtml = jest.fn(printTaggedPages);
  const reportProgress = jest
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new Error('Cancelled'));

  const result = writePlan(await planPdf(SCENE_OF_200_PAGES), { printHtml, reportProgress });

  await expect(result).rejects.toThrow('Cancelled');
  expect(printHtml).toHaveBeenCalledTimes(1);
});
