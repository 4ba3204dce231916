import type { Bytes, OnProgress, RecordCounts } from '../../types/backup';
import type { RecordKind, Records } from '../../types/records';
import { fromChunk, startCensus } from '../../utils/backup/archivedRecords';
import { fromJson, inflateExactly } from '../../utils/backup/chunks';
import { frameContext, type Container } from '../../utils/backup/container';
import { readManifest } from '../../utils/backup/manifest';
import { damaged, WrongPassphrase } from '../../utils/backup/refusals';
import type { ArchiveKey } from './key';

interface ChunkReader {
  addRecords<K extends RecordKind>(kind: K, records: Records[K][]): Promise<void> | void;
  addPreview(name: string, png: Bytes): Promise<void> | void;
}

/** An archive that has been decrypted and checked from end to end. */
export interface OpenedArchive {
  id: string;
  createdAt: string;
  counts: RecordCounts;
  /** Decrypts it again, a chunk at a time, because all of its records at once might not fit in memory. */
  readInto(reader: ChunkReader): Promise<void>;
}

const YIELD_EVERY_CHUNKS = 4;

export async function openArchive(
  container: Container,
  { cipher }: ArchiveKey,
  onProgress?: OnProgress,
): Promise<OpenedArchive> {
  const { id, frames } = container;
  const openFrame = (index: number): Promise<Uint8Array> =>
    cipher.open(frames[index] ?? new Uint8Array(), frameContext(container, index)).catch(() => {
      // Until one frame has opened, a wrong key and altered bytes look the same.
      throw index
        ? damaged('part of it has been altered')
        : new WrongPassphrase('Wrong passphrase, or a damaged backup');
    });
  const { createdAt, chunks } = readManifest(fromJson(await openFrame(0)), frames.length - 1);

  async function readInto(reader: ChunkReader, onRead?: OnProgress): Promise<void> {
    for (const [index, entry] of chunks.entries()) {
      const content = inflateExactly(await openFrame(index + 1), entry.size);
      if (entry.kind === 'preview') await reader.addPreview(entry.name, content);
      else await reader.addRecords(entry.kind, fromChunk(entry.kind, content));
      onRead?.((index + 1) / chunks.length);
      // A browser decrypts without giving the screen a turn, so the progress would never be drawn.
      if ((index + 1) % YIELD_EVERY_CHUNKS === 0) await new Promise(resolve => setTimeout(resolve));
    }
  }

  const census = startCensus();
  await readInto(census, onProgress);
  return { id, createdAt, counts: census.counts, readInto };
}
