import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { newId } from './ids';

export interface Parcel {
  /** What the receiver sees, so it never names a person. */
  name: string;
  mimeType: string;
  /** The file's type as iOS knows it. */
  UTI: string;
  /** The bytes, or a temporary file, which the outbox takes over. */
  content: Uint8Array | { uri: string };
}

const OUTBOX = 'outbox';
/** expo-print writes here, so a PDF stays behind if the app ends while making it. */
const PRINT_FOLDER = 'Print';
/** Android reports a share as done while the receiving app may still be reading. iOS waits for it. */
const READING_TIME_MS = Platform.OS === 'android' ? 10 * 60_000 : 0;

/** When each shared file's folder may go. */
const expiries = new Map<Directory, number>();

function discard(folder: Directory): void {
  // The system may have emptied the cache first.
  if (folder.exists) folder.delete();
  expiries.delete(folder);
}

/** Removes the shared files that their receivers have had time to read. */
export async function pruneOutbox(): Promise<void> {
  for (const [folder, expiry] of expiries) if (expiry <= Date.now()) discard(folder);
}

/** Removes whatever an earlier run left. */
export async function emptyOutbox(): Promise<void> {
  for (const name of [OUTBOX, PRINT_FOLDER]) discard(new Directory(Paths.cache, name));
}

/** Opens the share sheet. Each file has its own folder, so a second of the same name cannot replace one being read. */
export async function shareFile({ name, content, mimeType, UTI }: Parcel): Promise<void> {
  const folder = new Directory(Paths.cache, OUTBOX, newId());
  try {
    folder.create({ intermediates: true });
    const file = new File(folder, name);
    if ('uri' in content) await new File(content.uri).move(file);
    else file.write(content);
    await shareAsync(file.uri, { mimeType, UTI });
  } catch (error) {
    discard(folder);
    throw error;
  }
  expiries.set(folder, Date.now() + READING_TIME_MS);
  await pruneOutbox();
}
