import { isStorageFullError } from './databaseErrors';

it.each([
  [
    'an Android statement',
    'Call has been rejected.\n→ Caused by: Error code \r: database or disk is full',
  ],
  [
    'an iOS statement',
    'Calling the function has failed\n→ Caused by: Error code 13: database or disk is full',
  ],
  ['a script', 'database or disk is full'],
])('recognises SQLITE_FULL from %s', (_name, message) => {
  expect(isStorageFullError(new Error(message))).toBe(true);
});

it.each([new Error('Error code 5: database is locked'), undefined])(
  'does not take %s for SQLITE_FULL',
  (error) => {
    expect(isStorageFullError(error)).toBe(false);
  },
);
