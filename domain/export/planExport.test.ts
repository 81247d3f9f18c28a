import times from 'lodash/times';

import { moveColumn } from '@/domain/edits/columns';
import { applyChangeSet } from '@/domain/sheet';
import { ignoreProgress } from '@/test/builders';
import { planTestExport, writePlan } from '@/test/runExport';
import { createProjectContents } from '@/test/sheetBuilders';

import { EXPORT_FORMATS } from './exportFormats';

it.each([
  ['csv', 'scene', 'Fox and Lantern - The leap.csv', 'text/csv'],
  ['text', 'scene', 'Fox and Lantern - The leap.txt', 'text/plain'],
  ['pdf', 'project', 'Fox and Lantern.pdf', 'application/pdf'],
  ['json', 'project', 'Fox and Lantern.json', 'application/json'],
  ['xdts', 'scene', 'Fox and Lantern - The leap.xdts', 'application/octet-stream'],
  ['xdts', 'project', 'Fox and Lantern.zip', 'application/zip'],
])('names the %s file of a %s %s', async (format, scope, name, mimeType) => {
  const plan = await planTestExport(format, createProjectContents([{ columns: [{}] }]), { scope });

  expect(plan.file).toEqual({ name, mimeType });
});

it.each(['csv', 'pdf', 'xdts'])('counts the entries that %s cuts off', async (format) => {
  const scene = { lengthFrames: 2, columns: [{ timing: '1 2 2 3' }], markers: [{}, { frame: 3 }] };

  const plan = await planTestExport(format, createProjectContents([scene]));

  expect(plan.clippedEntryCount).toBe(3);
});

it.each([
  ['csv', 'Dust Hare Tail 903 901 902'],
  ['text', 'Dust 903 Hare 901 Tail 902'],
  ['pdf', 'Dust Hare Tail 903 901 902'],
  ['json', 'Dust #333 903 Hare #111 901 Tail #222 902'],
  ['xdts', 'Dust Hare Tail 903 901 902'],
])('moves a column together with its data in %s', async (format, expectedOrder) => {
  const columns = [
    { name: 'Hare', colour: '#111', timing: '901' },
    { name: 'Tail', colour: '#222', timing: '902' },
    { name: 'Dust', colour: '#333', timing: '903' },
  ];
  const { project, sheets } = createProjectContents([{ lengthFrames: 1, columns }]);
  const sheet = applyChangeSet(sheets[0], moveColumn(sheets[0], sheets[0].columns[2].id, -2));

  const plan = await planTestExport(format, { project, sheets: [sheet] });
  const bytes = await writePlan(plan, { printHtml: async (html) => Buffer.from(html) });

  expect(
    String(bytes)
      .match(/Hare|Tail|Dust|#[123]{3}|\b90\d\b/g)
      .join(' '),
  ).toBe(expectedOrder);
});

describe('a scene of 86,400 frames', () => {
  const exposures = times(43_200, (index) => ({
    startFrame: 2 * index + 1,
    length: 2,
    label: `A${index}`,
  }));
  const contents = createProjectContents([{ lengthFrames: 86_400, columns: [{ exposures }] }]);

  it.each(EXPORT_FORMATS)('reports the progress of %s in steps under 2%%', async (format) => {
    const reportProgress = jest.fn(ignoreProgress);

    await writePlan(await planTestExport(format, contents), { reportProgress });

    const fractions = [0, ...reportProgress.mock.calls.map(([count, total]) => count / total), 1];
    const steps = fractions.slice(1).map((fraction, index) => fraction - fractions[index]);
    expect(steps.filter((step) => step < 0 || step >= 0.02)).toEqual([]);
  });
});
