import { exportScenes, parseCsv } from '@/test/runExport';

const exportRows = async (...scenes) => parseCsv(await exportScenes('csv', ...scenes));

it('starts with a UTF-8 byte order mark', async () => {
  const bytes = await exportScenes('csv', { columns: [{ name: 'インサート' }] });

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parseCsv(bytes)[0]).toContain('インサート');
});

it('writes a header and one CRLF line per frame, repeating held labels', async () => {
  const bytes = await exportScenes('csv', { lengthFrames: 3, columns: [{ timing: '001 001' }] });

  expect(bytes.toString()).toBe(
    '\uFEFFframe,timecode,Fox,markers\r\n' +
      '1,00:00:00:00,001,\r\n2,00:00:00:01,001,\r\n3,00:00:00:02,,\r\n',
  );
});

it('continues a hold across blocks and stops at the end of the scene', async () => {
  const exposures = [{ label: 'Z', startFrame: 48, length: 10 }];

  const rows = await exportRows({ lengthFrames: 50, columns: [{ exposures }] });

  expect(rows.slice(47).map((row) => row[2])).toEqual(['', 'Z', 'Z', 'Z']);
});

it('joins overlapping labels in start order', async () => {
  const columns = [{ timing: 'B B B', exposures: [{ label: 'A', startFrame: 2 }] }];

  const rows = await exportRows({ lengthFrames: 3, columns });

  expect(rows.map((row) => row[2])).toEqual(['Fox', 'B', 'B / A', 'B']);
});

it('orders the markers that cover a frame by start frame, kind and text', async () => {
  const rows = await exportRows({
    markers: [
      { frame: 2, kind: 'note', text: 'a' },
      { frame: 2, kind: 'note', text: 'B' },
      { frame: 2, kind: 'action', text: 'Jump' },
      { frame: 1, length: 2, kind: 'sound', text: 'Thud' },
    ],
  });

  expect(rows[2].at(-1)).toBe('sound: Thud; action: Jump; note: B; note: a');
});

it('quotes commas, quotation marks and line breaks', async () => {
  const rows = await exportRows({ markers: [{ kind: 'note', text: 'She said, "go"\nand left' }] });

  expect(rows[1].at(-1)).toBe('note: She said, "go"\nand left');
});

it.each(['=1+1', '+1', '-1', '@A1'])('prevents a spreadsheet from evaluating %s', async (text) => {
  const [header, row] = await exportRows(
    { name: text, columns: [{ name: text, timing: text }] },
    {},
  );

  expect([header[3], row[0], row[3]]).toEqual(Array(3).fill(`'${text}`));
});

it('merges the columns of a project by name, keeping repeated names apart', async () => {
  const createColumns = (...entries) => entries.map(([name, timing]) => ({ name, timing }));

  const rows = await exportRows(
    { name: 'One', lengthFrames: 1, columns: createColumns(['A', '1'], ['A', '2']) },
    { name: 'Two', lengthFrames: 1, columns: createColumns(['__proto__', '3'], ['A', '4']) },
  );

  expect(rows).toEqual([
    ['scene', 'frame', 'timecode', 'A', 'A', '__proto__', 'markers'],
    ['One', '1', '00:00:00:00', '1', '2', '', ''],
    ['Two', '1', '00:00:00:00', '4', '', '3', ''],
  ]);
});
