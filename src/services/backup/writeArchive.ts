import { bytesToHex } from '@noble/hashes/utils.js';
import { deflateSync } from 'fflate';
import type { Archive, ChunkEntry, OnProgress, RecordCounts } from '../../types/backup';
import { toChunks, toJson } from '../../utils/backup/chunks';
import { frameContext, writeContainer } from '../../utils/backup/container';
import { refuseOversizeChunks } from '../../utils/backup/manifest';
import { refuseOversizeArchive } from '../../utils/backup/refusals';
import type { Db } from '../records/connection';
import { countRecords, forEachPage, totalOf } from '../records/everything';
import { RECORD_KINDS } from '../records/rows';
import type { ArchiveKey } from './key';
import type { ArchiveTools } from './tools';

export interface WrittenArchive extends Archive {
  counts: RecordCounts;
}

// Most of what is left after level 1 is random ids, which no level shrinks. A PNG is compressed already.
const RECORDS_LEVEL = 1;
const PREVIEW_LEVEL = 0;

/** Encrypts every record and preview as of one moment. Only one page of records is in memory at a time. */
export function writeArchive(
  db: Db,
  { cipher, check }: ArchiveKey,
  tools: ArchiveTools,
  onProgress?: OnProgress,
  now = new Date(),
): Promise<WrittenArchive> {
  const header = { id: bytesToHex(tools.randomBytes(16)), recipe: check.recipe };
  const chunks: ChunkEntry[] = [];
  const frames: Uint8Array[] = [];
  let sealedBytes = 0;

  async function add(entry: ChunkEntry, content: Uint8Array): Promise<void> {
    const deflated = deflateSync(content, { level: entry.kind === 'preview' ? PREVIEW_LEVEL : RECORDS_LEVEL });
    chunks.push(entry);
    const frame = await cipher.seal(deflated, frameContext(header, chunks.length));
    frames.push(frame);
    refuseOversizeArchive((sealedBytes += frame.length));
  }

  async function addPreview(name: string): Promise<void> {
    // The strokes are the record. A preview that has gone missing must not stop the backup.
    const png = await tools.previews.read(name);
    if (png) await add({ kind: 'preview', name, size: png.length }, png);
  }

  return db.transaction(async trx => {
    const counts = await countRecords(trx);
    let done = 0;
    for (const kind of RECORD_KINDS) {
      await forEachPage(trx, kind, async records => {
        for (const json of toChunks(records)) await add({ kind, size: json.length }, json);
        for (const record of records) if ('previewPath' in record) await addPreview(record.previewPath);
        onProgress?.((done += records.length) / totalOf(counts));
      });
    }
    refuseOversizeChunks(chunks);
    const createdAt = now.toISOString();
    const manifest = await cipher.seal(toJson({ createdAt, chunks }), frameContext(header, 0));
    return { id: header.id, createdAt, counts, bytes: writeContainer({ ...header, frames: [manifest, ...frames] }) };
  });
}
