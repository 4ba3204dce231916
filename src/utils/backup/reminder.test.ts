import { backupReminder } from './reminder';

const now = new Date(2024, 3, 20, 12);
const daysAgo = days => (days === null ? null : new Date(now - days * 86_400_000).toISOString());

test.each([
  [7, 100, null],
  [7.001, 100, 'Your last backup was 7 days ago.'],
  [30, 100, 'Your last backup was 4 weeks ago.'],
  [null, 7, null],
  [null, 8, 'No backup yet. This device holds the only copy.'],
  [null, null, null],
  [30, null, null],
  [-400, 100, 'Your last backup may be out of date.'],
])('last backup %p days ago, first record %p days ago: %p', (backup, firstRecord, message) => {
  expect(backupReminder(daysAgo(backup), daysAgo(firstRecord), now)).toBe(message);
});
