import { formatRelativeTime } from './formatDates';

it.each([
  ['2027-01-08T11:59:30', 'just now'],
  ['2027-01-08T11:58:00', '2 minutes ago'],
  ['2027-01-08T11:00:00', '1 hour ago'],
  ['2027-01-07T23:00:00', 'yesterday'],
  ['2027-01-03T09:00:00', '3 Jan'],
  ['2026-12-24T09:00:00', '24 Dec 2026'],
  ['2027-01-08T15:00:00', '8 Jan'],
])('describes %s as "%s" at noon on 8 January 2027', (timestamp, expectedText) => {
  expect(formatRelativeTime(timestamp, new Date('2027-01-08T12:00:00'))).toBe(expectedText);
});
