import { argon2id } from '@noble/hashes/argon2.js';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { contentsOf } from '../../../dev/backup/contents';
import { saveEveryKind } from '../../../dev/backup/everyKind';
import { openScratchRecords } from '../../../dev/sqlite/nodeSqlite';
import { readContainer } from '../../utils/backup/container';
import { archiveTools } from '../device/archiveTools';
import { previews } from '../device/previews';
import { keyForBackup } from './key';
import { openArchive } from './openArchive';
import { swapIn } from './swapIn';
import { writeArchive } from './writeArchive';

// `unpack` and `pack` follow docs/backup-format.md, and use none of the app's archive code.

const PASSPHRASE = 'fictional records only';
const MIB = 2 ** 20;
let appKey, archive, saved, header, key;

const uint32 = value => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
const contextOf = index => Buffer.concat([header, uint32(index)]);
const joined = frames => Buffer.concat([header, ...frames.flatMap(frame => [uint32(frame.length), frame])]);

function framesOf(file) {
  const frames = [];
  for (let at = 56; at < file.length; at += 4 + file.readUInt32BE(at)) {
    frames.push(file.subarray(at + 4, at + 4 + file.readUInt32BE(at)));
  }
  return frames;
}

function unpack(file) {
  const [manifest, ...deflated] = framesOf(file).map((frame, index) => {
    const cipher = createDecipheriv('aes-256-gcm', key, frame.subarray(0, 12));
    cipher.setAAD(contextOf(index)).setAuthTag(frame.subarray(-16));
    return Buffer.concat([cipher.update(frame.subarray(12, -16)), cipher.final()]);
  });
  const { chunks, ...rest } = JSON.parse(manifest);
  return { ...rest, chunks: chunks.map((entry, index) => ({ ...entry, content: inflateRawSync(deflated[index]) })) };
}

function pack(chunks) {
  const entries = chunks.map(({ content, ...entry }) => ({ size: content.length, ...entry }));
  const manifest = JSON.stringify({ createdAt: '2024-04-03T10:00:00.000Z', chunks: entries });
  return joined(
    [manifest, ...chunks.map(({ content }) => deflateRawSync(content))].map((plain, index) => {
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(contextOf(index));
      return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    }),
  );
}

/** The archive, sealed again with some columns of one kind replaced. */
const edited = (kind, change) =>
  pack(
    unpack(archive).chunks.map(chunk => {
      if (chunk.kind !== kind) return chunk;
      const columns = JSON.parse(chunk.content);
      return { kind, content: Buffer.from(JSON.stringify({ ...columns, ...change(columns) })) };
    }),
  );
const withEvery = (kind, field, value) => edited(kind, ({ id }) => ({ [field]: id.map(() => value) }));

const open = async file => openArchive(readContainer(file), appKey);

beforeAll(async () => {
  const db = await openScratchRecords();
  await saveEveryKind(db, previews);
  saved = await contentsOf(db, previews);
  appKey = await keyForBackup(PASSPHRASE, null, archiveTools);
  archive = Buffer.from((await writeArchive(db, appKey, archiveTools)).bytes);

  header = archive.subarray(0, 56);
  const [m, t, p] = [12, 16, 20].map(at => header.readUInt32BE(at));
  key = argon2id(PASSPHRASE, Uint8Array.from(header.subarray(24, 40)), { m, t, p, dkLen: 32 });
});

test('the description is enough to read every record and picture, and there is nothing else', () => {
  expect(header.subarray(0, 24)).toEqual(Buffer.concat([Buffer.from('EYEFOLK\0'), ...[1, 19456, 2, 1].map(uint32)]));
  const { chunks, ...rest } = unpack(archive);
  expect(rest).toEqual({ createdAt: expect.stringMatching(/Z$/) });

  const found = {};
  for (const { kind, size, content } of chunks) {
    expect(content).toHaveLength(size);
    if (kind === 'preview') continue;
    const { previewPath, ...columns } = JSON.parse(content);
    if (previewPath)
      columns.png = previewPath.map(path => chunks.find(c => c.name === path).content.toString('base64'));
    found[kind] = columns.id.map((_, n) => Object.fromEntries(Object.keys(columns).map(f => [f, columns[f][n]])));
  }
  expect(found).toEqual(saved);
});

test('no two frames share a nonce', () => {
  const nonces = framesOf(archive).map(frame => frame.toString('hex', 0, 12));
  expect(new Set(nonces).size).toBe(nonces.length);
});

test.each([
  ['a newer format', 8, 2, 'newer version of Eyefolk (format 2)'],
  ['4 GiB of key memory', 12, 4 * MIB, 'key settings are out of range'],
  ['a weakened key', 12, 8, 'key settings are out of range'],
  ['a million passes', 16, 1e6, 'key settings are out of range'],
  ['no lanes', 20, 0, 'key settings are out of range'],
  ['a frame longer than the file', 56, 2 ** 32 - 1, 'part of it is missing'],
  ['another signature', 0, 0x25504446, 'not an Eyefolk backup'],
])('%s is refused before the passphrase is asked for', (_, at, value, message) => {
  const file = Buffer.from(archive);
  file.writeUInt32BE(value, at);
  expect(() => readContainer(file)).toThrow(message);
});

test('a flood of empty frames is refused before the passphrase is asked for', () => {
  expect(() => readContainer(Buffer.concat([header, Buffer.alloc(MIB)]))).toThrow('too many parts');
});

test.each([
  ['the last chunk dropped', frames => frames.slice(0, -1)],
  ['a middle chunk dropped', frames => frames.filter((_, index) => index !== 5)],
  ['a chunk repeated', frames => [...frames, frames.at(-1)]],
  ['two chunks swapped', frames => [...frames.slice(0, -2), frames.at(-1), frames.at(-2)]],
])('an archive with %s is refused', async (_, change) => {
  await expect(open(joined(change(framesOf(archive))))).rejects.toThrow('This backup is damaged');
});

test('a chunk from another backup with the same key is refused', async () => {
  const db = await openScratchRecords();
  await swapIn(db, await open(archive), archiveTools);
  const other = framesOf(Buffer.from((await writeArchive(db, appKey, archiveTools)).bytes));
  await expect(open(joined([...framesOf(archive).slice(0, -1), other.at(-1)]))).rejects.toThrow('has been altered');
});

test.each([
  ['inflates past its stated size', [{ size: 100, content: Buffer.alloc(64 * MIB) }], 'not the size that it states'],
  ['falls short of its stated size', [{ size: 100 }], 'not the size that it states'],
  ['states a huge chunk', [{ size: 2 ** 40 }], 'at most 16 MB in one record'],
  ['states a huge total', Array(65).fill({ size: 16 * MIB }), 'at most 1,024 MB before compression'],
  ['crowds one chunk', [{ content: Buffer.from(`{"id":[${Array(1e5).fill(0)}]}`) }], 'too many records'],
  ['states a negative size', [{ size: -1 }], 'list of contents is not valid'],
  [
    'is not JSON',
    [{ content: Buffer.from('Ada Fictional') }],
    /^This backup is damaged: part of it cannot be read\. Try/,
  ],
  ['has a newer kind of record', [{ kind: 'refraction' }], 'newer version of Eyefolk (it has “refraction” records)'],
])('an archive that %s is refused', async (_, chunks, message) => {
  const file = pack(chunks.map(chunk => ({ kind: 'patient', content: Buffer.from('{}'), ...chunk })));
  await expect(open(file)).rejects.toThrow(message);
});

test.each([
  ['patient', 'dob', '1960-02-31'],
  ['patient', 'diagnoses', 'Glaucoma'],
  ['visit', 'time', '25:00'],
  ['measurement', 'eye', 'OU'],
  ['measurement', 'value', '18'],
  ['measurement', 'value', 95],
  ['symptom', 'severity', 2.5],
  ['drawing', 'previewPath', '../SQLite/eyefolk.db'],
  ['drawing', 'previewPath', 'a/../../b.png'],
  ['drawing', 'strokes', [{ color: '#000000', width: 2, points: [[1]] }]],
  ['savedQuery', 'conditions', [{ field: 'name; --', op: 'eq', value: '' }]],
])('a %s whose %s is %j is refused', async (kind, field, value) => {
  await expect(open(withEvery(kind, field, value))).rejects.toThrow(`${kind} records has no valid “${field}”`);
});

test.each([
  ['patient', 'relation', () => 'Me'],
  ['visit', 'patientId', () => 'nobody'],
  ['measurement', 'id', () => 'the same'],
  ['measurement', 'value', () => 18],
  ['measurement', 'patientId', () => saved.patient[1].id],
  ['symptom', 'visitId', () => 'no visit'],
  ['medication', 'stop', () => '2000-01-01'],
  ['procedure', 'postVisitId', () => saved.visit[0].id],
  ['annotation', 'patientId', () => saved.patient[1].id],
])('a %s whose %s contradicts the rest is refused', async (kind, field, value) => {
  await expect(open(withEvery(kind, field, value()))).rejects.toThrow(`${kind} records does not fit`);
});

test('a picture that no drawing names is refused', async () => {
  const stray = { kind: 'preview', name: '../stray.png', content: Buffer.from('x') };
  await expect(open(pack([...unpack(archive).chunks, stray]))).rejects.toThrow('belongs to no drawing');
});

test('a field from a newer version is refused by name, not dropped', async () => {
  await expect(open(withEvery('visit', 'pupils', 'Equal'))).rejects.toThrow(/newer version.*“pupils”/);
});

test('an older archive that lacks a field restores it blank, but never guesses an eye', async () => {
  const db = await openScratchRecords();
  await swapIn(db, await open(edited('medication', () => ({ notes: undefined }))), archiveTools);
  expect(await contentsOf(db, previews)).toEqual({ ...saved, medication: [{ ...saved.medication[0], notes: '' }] });
  await expect(open(edited('medication', () => ({ eye: undefined })))).rejects.toThrow('no valid “eye”');
});
