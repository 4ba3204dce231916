import { isOwnBackup, rememberBackup, rememberRestore } from './backups';
import { useSettings } from './settings';

const [ours, theirs] = [{ proof: 'ours' }, { proof: 'theirs' }];

beforeEach(() => {
  useSettings.setState(useSettings.getInitialState());
  rememberBackup('cloud', { id: 'a', createdAt: '2024-04-03T10:00:00.000Z' }, ours);
});

test('each place remembers the last archive that this device stored there', () => {
  rememberBackup('file', { id: 'b', createdAt: '2024-04-04T10:00:00.000Z' }, ours);
  expect([isOwnBackup('cloud', 'a'), isOwnBackup('file', 'b'), isOwnBackup('cloud', 'b')]).toEqual([true, true, false]);
});

test.each([
  ['an older backup keeps the current passphrase', '2023-01-01T10:00:00.000Z', ours],
  ['a newer backup takes its passphrase', '2025-01-01T10:00:00.000Z', theirs],
])('restoring %s', (_, createdAt, expected) => {
  rememberRestore('file', { id: 'b', createdAt }, theirs);
  expect(useSettings.getState().passphraseCheck).toBe(expected);
});

test('after a restore from elsewhere, the cloud backup may hold records that this device lacks', () => {
  rememberBackup('cloud', { id: 'new', createdAt: '2025-06-01' }, {});
  rememberBackup('file', { id: 'copy', createdAt: '2025-06-02' }, {});
  expect(isOwnBackup('cloud', 'new')).toBe(true);
  rememberRestore('file', { id: 'old', createdAt: '2024-01-01' }, {});
  expect([isOwnBackup('cloud', 'new'), isOwnBackup('file', 'old')]).toEqual([false, true]);
});
