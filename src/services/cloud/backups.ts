import { MIB } from '../../data/archiveLimits';
import type { StoredBackup } from '../../types/account';
import type { BackupPlace, Bytes } from '../../types/backup';
import { HEADER_BYTES, readHeader } from '../../utils/backup/container';
import { Refusal } from '../../utils/parsed';
import { newId } from '../device/ids';
import { asUser } from './client';
import { Offline, TRANSFER_MS, within } from './limits';
import { dataOf, refusalOf } from './replies';

const BUCKET = 'backups';
const MAX_UPLOAD_BYTES = 50 * MIB;
const LINK_SECONDS = 60;

const pathOf = (userId: string): string => `${userId}/backup.enc`;
export const cloudPlaceId = (userId: string): string => `cloud:${userId}`;

/** When the account's backup was stored, or null if the server says that there is none. */
const findStoredAt = (): Promise<string | null> =>
  asUser(async ({ storage }, userId) => {
    const reply = await storage.from(BUCKET).info(pathOf(userId));
    // A missing bucket and a wrong address are 404s too, and say nothing about the backup.
    if (reply.error?.message === 'Object not found') return null;
    const { lastModified, updatedAt, createdAt } = dataOf(reply);
    return lastModified ?? updatedAt ?? createdAt;
  });

/** Through a link, because the SDK's download gives a Blob, which React Native cannot read as bytes. */
async function download(headers?: Record<string, string>): Promise<Bytes> {
  const { signedUrl } = await asUser(async ({ storage }, userId) =>
    dataOf(await storage.from(BUCKET).createSignedUrl(pathOf(userId), LINK_SECONDS, { cacheNonce: newId() })),
  );
  const offline = (): Promise<never> => Promise.reject(new Offline());
  return within(TRANSFER_MS, async () => {
    const response = await fetch(signedUrl, { headers, signal: AbortSignal.timeout(TRANSFER_MS) }).catch(offline);
    if (!response.ok) throw refusalOf({ status: response.status, message: 'The backup could not be downloaded.' });
    return new Uint8Array(await response.arrayBuffer().catch(offline));
  });
}

/** A failed check throws, so that it never counts as "no backup". */
export async function findBackup(): Promise<StoredBackup | null> {
  const storedAt = await findStoredAt();
  if (storedAt === null) return null;
  const header = await download({ Range: `bytes=0-${HEADER_BYTES - 1}` });
  try {
    return { storedAt, archiveId: readHeader(header).id };
  } catch {
    // One that this version cannot read may be a newer version's, so it is guarded like any other.
    return { storedAt, archiveId: storedAt };
  }
}

export const removeBackup = (): Promise<unknown> =>
  asUser(async ({ storage }, userId) => dataOf(await storage.from(BUCKET).remove([pathOf(userId)])));

const WORDS: BackupPlace['words'] = {
  backupTitle: 'Back up to the cloud',
  backupIntro:
    'Every record, drawing and saved query is encrypted on this device, then replaces the backup in your account.',
  writing: 'Uploading',
  written: 'The backup is in your account. Restoring it takes your sign-in and this passphrase.',
  restoreTitle: 'Restore from the cloud',
  restoreIntro: 'Download the backup in your account. You will need its passphrase.',
  read: 'Download backup',
};

/** The account's one backup. Writing replaces only the archive named here, never one that arrived since. */
export function cloudPlace(userId: string, replaces?: string): BackupPlace {
  const replaceable = new Set([replaces]);
  return {
    id: cloudPlaceId(userId),
    words: WORDS,

    async write({ id, bytes }) {
      if (bytes.length > MAX_UPLOAD_BYTES) {
        throw new Refusal(`Too large: a cloud backup holds ${MAX_UPLOAD_BYTES / MIB} MB. Back up to a file instead.`);
      }
      const stored = await findBackup();
      if (stored && !replaceable.has(stored.archiveId)) {
        throw new Refusal('Another device has just backed up to this account. Go back and start again.');
      }
      // If only the answer is lost, the next try finds this archive there.
      replaceable.add(id);
      const options = { upsert: !!stored, cacheControl: '0', contentType: 'application/octet-stream' };
      await asUser(
        async ({ storage }) => dataOf(await storage.from(BUCKET).upload(pathOf(userId), bytes.slice().buffer, options)),
        TRANSFER_MS,
      );
      return true;
    },

    async read() {
      if ((await findStoredAt()) === null) throw new Refusal('This account has no cloud backup.');
      return download();
    },
  };
}
