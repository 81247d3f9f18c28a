import { createKitchenProject, readBackupText } from '@/test/backupFiles';
import { ignoreProgress, TIMESTAMP } from '@/test/builders';
import { createBackupJson } from '@/test/sheetBuilders';

import { readBackup } from './readBackup';

const contents = createKitchenProject();
const compactText = JSON.stringify(createBackupJson([contents]));
const indentedText = JSON.stringify(createBackupJson([contents]), null, '\t');

it.each([
  ['compact JSON', compactText],
  ['a byte order mark', `\uFEFF${compactText}`],
  ['indentation', indentedText],
  ['CRLF line endings', `${indentedText}\n`.replaceAll('\n', '\r\n')],
])('reads every record of a file with %s', async (_name, text) => {
  expect(await readBackupText(text)).toEqual({
    isValid: true,
    backup: { exportedAt: TIMESTAMP, projects: [contents] },
  });
});

it.each([
  ['an empty file', Buffer.alloc(0), 'This file is empty.'],
  ['a truncated file', Buffer.from(compactText.slice(0, -10)), 'It isn’t valid JSON.'],
  ['a CSV file', Buffer.from('frame,timecode\r\n1,00:00:00:00'), 'It isn’t valid JSON.'],
  ['UTF-16 text', Buffer.from(`\uFEFF${compactText}`, 'utf16le'), 'It isn’t UTF-8 text.'],
  ['Latin-1 text', Buffer.from('{"name":"Café"}', 'latin1'), 'It isn’t UTF-8 text.'],
])('rejects %s with one problem that names the cause', async (_name, bytes, expectedText) => {
  const file = { byteCount: null, readBytes: async () => bytes };

  const { problems } = await readBackup(file, ignoreProgress);

  expect(problems.map(({ message, detail }) => `${message} ${detail}`)).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
