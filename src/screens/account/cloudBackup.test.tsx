import { screen } from '@testing-library/react-native';
import { archiveOf, SAMPLE_PASSPHRASE } from '../../../dev/backup/nodeArchive';
import { aPatient } from '../../../dev/records/builders';
import { openScratchRecords } from '../../../dev/sqlite/nodeSqlite';
import { enterLogin, openSetting, reply, serveCloud, unreachable, user } from '../../../test/cloudServer';
import { fill, press, renderApp } from '../../../test/renderApp';
import { cloudPlace } from '../../services/cloud/backups';
import { savePatient } from '../../services/records/patients';
import { readHeader } from '../../utils/backup/container';

const seed = db => savePatient(db, aPatient(), false);
const missing = what => reply({ statusCode: '404', message: `${what} not found` }, 400);

let archive;
beforeAll(async () => {
  const db = await openScratchRecords();
  await seed(db);
  const bytes = await archiveOf(db);
  archive = { id: readHeader(bytes).id, bytes };
});

/** Opens the backup screen over a bucket that holds `bucket.bytes`. */
async function openCloudBackup(bucket, { answers, ...options } = {}) {
  const requests = serveCloud({
    '/object/info/': () => (bucket.bytes ? reply({ last_modified: '2024-04-03T12:00:00Z' }) : missing('Object')),
    '/object/sign/': () => reply({ signedURL: '/link?token=t' }),
    '/link': () => new Response(bucket.bytes),
    '/object/backups/': ({ body }) => {
      bucket.bytes = new Uint8Array(body);
      return bucket.answerLost ? unreachable() : reply({});
    },
    ...answers,
  });
  await renderApp(options);
  await openSetting(/^Back up to the cloud/);
  await enterLogin();
  return requests;
}

test('a first backup goes to the user’s own path as bytes, and the next one asks nothing', async () => {
  const requests = await openCloudBackup({}, { seed });
  await fill({ Passphrase: SAMPLE_PASSPHRASE, 'Repeat passphrase': SAMPLE_PASSPHRASE });
  await press('Back up');
  await press('Done');
  const { path, headers } = requests.at(-1);
  expect(path).toMatch(`/backups/${user.id}/backup.enc`);
  expect(new Headers(headers).get('x-upsert')).toBe('false');

  await press(/^Back up to the cloud/);
  expect(screen.getByLabelText('Passphrase')).toBeOnTheScreen();
});

test('an empty app is offered only Restore', async () => {
  await openCloudBackup({ ...archive });
  expect(screen.queryByText('Replace it')).toBeNull();
  await press('Restore it');
  await press('Download backup');
  expect(screen.getByText('Open backup')).toBeOnTheScreen();
});

test.each([
  ['another device’s backup', () => archive.bytes],
  ['a backup that cannot be read', () => new Uint8Array(99)],
])('replacing %s takes a confirmation', async (_name, bytes) => {
  await openCloudBackup({ bytes: bytes() }, { seed });
  await press('Replace it');
  await press('Cancel');
  expect(screen.queryByLabelText('Passphrase')).toBeNull();
  await press('Replace it');
  await press('Replace');
  expect(screen.getByLabelText('Passphrase')).toBeOnTheScreen();
});

test.each([
  ['Offline — try later', { '/object/info/': unreachable }],
  ['Bucket not found', { '/object/info/': () => missing('Bucket') }],
  ['The backup could not be downloaded.', { '/link': () => reply({}, 400) }],
])('a check that fails with "%s" does not count as no backup', async (message, answers) => {
  await openCloudBackup({ ...archive }, { seed, answers });
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Passphrase')).toBeNull();
});

test('a backup that arrives after the check is not replaced', async () => {
  const bucket = { ...archive };
  await openCloudBackup(bucket);
  await expect(cloudPlace(user.id).write({ id: 'b2', bytes: new Uint8Array(9) })).rejects.toThrow('Another device');
  expect(bucket.bytes).toBe(archive.bytes);
});

test('an upload whose answer was lost can be tried again', async () => {
  const bucket = { answerLost: true };
  await openCloudBackup(bucket);
  const place = cloudPlace(user.id);
  await expect(place.write(archive)).rejects.toThrow('Offline — try later');
  bucket.answerLost = false;
  expect(await place.write({ id: 'b2', bytes: new Uint8Array(9) })).toBe(true);
});

test('an archive over 50 MiB is refused before anything is sent', async () => {
  const requests = serveCloud();
  const bytes = new Uint8Array(50 * 1024 * 1024 + 1);
  await expect(cloudPlace(user.id).write({ id: 'b2', bytes })).rejects.toThrow('Back up to a file instead');
  expect(requests).toEqual([]);
});

const never = () => new Promise(() => {});
const stalledBody = ({ headers }) => (headers?.Range ? new Response(archive.bytes) : { ok: true, arrayBuffer: never });

test.each([
  ['upload', { '/object/backups/': never }, place => place.write(archive)],
  ['download', { '/link': stalledBody }, place => place.read()],
])('a stalled %s is given 120 seconds', async (_name, answers, transfer) => {
  await openCloudBackup({ ...archive }, { answers });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  try {
    const failed = jest.fn();
    transfer(cloudPlace(user.id, archive.id)).catch(({ message }) => failed(message));
    await jest.advanceTimersByTimeAsync(119_000);
    expect(failed).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1000);
    expect(failed).toHaveBeenCalledWith('Offline — try later');
  } finally {
    jest.useRealTimers();
  }
});
