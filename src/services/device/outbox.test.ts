import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { disk, listFiles } from '../../../test/mocks/fileSystem';
import { emptyOutbox, pruneOutbox, shareFile } from './outbox';

const share = (...bytes) =>
  shareFile({
    name: 'File.bin',
    mimeType: 'application/octet-stream',
    UTI: 'public.data',
    content: Uint8Array.from(bytes),
  });

beforeEach(() => {
  jest.useFakeTimers();
  shareAsync.mockReset();
});
afterEach(() => jest.useRealTimers());

test('a shared file lasts for as long as its receiver may be reading it', async () => {
  const received = [];
  shareAsync.mockImplementation(async uri => received.push([...disk.get(uri)]));
  await share(1);
  await share(2);
  expect(received).toEqual([[1], [2]]);
  expect(listFiles().map(uri => [...disk.get(uri)])).toEqual(Platform.OS === 'android' ? received : []);

  jest.advanceTimersByTime(10 * 60_000);
  await pruneOutbox();
  expect(listFiles()).toEqual([]);
});

test('a failed share leaves nothing', async () => {
  shareAsync.mockRejectedValue(new Error('No activity'));
  await expect(share(1)).rejects.toThrow('No activity');
  expect(listFiles()).toEqual([]);
});

test('what a run left when it ended mid-share goes at the next start', async () => {
  shareAsync.mockReturnValue(new Promise(() => undefined));
  void share(1);
  expect(listFiles()).toHaveLength(1);
  await emptyOutbox();
  expect(listFiles()).toEqual([]);
});
