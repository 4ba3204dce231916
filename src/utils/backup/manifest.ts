import { array, number, object, string } from 'yup';
import { MAX_CHUNK_BYTES, MAX_CHUNKS, MAX_INFLATED_BYTES, MIB } from '../../data/archiveLimits';
import type { ChunkEntry, Manifest } from '../../types/backup';
import { formatCount } from '../text';
import { isInstant, SHAPES } from './recordShapes';
import { damaged, fromNewerApp, tooLarge } from './refusals';

const manifestSchema = object({
  createdAt: string().required().test(isInstant),
  chunks: array(
    object({ kind: string().required().max(40), size: number().required().integer().min(0) }).required(),
  ).required(),
}).required();

/** Both a backup and a restore ask, so that no archive is written that would not be read. */
export function refuseOversizeChunks(chunks: readonly ChunkEntry[]): void {
  if (chunks.length > MAX_CHUNKS) throw tooLarge(`${formatCount(MAX_CHUNKS)} parts`);
  if (chunks.some(({ size }) => size > MAX_CHUNK_BYTES)) throw tooLarge(`${MAX_CHUNK_BYTES / MIB} MB in one record`);
  if (chunks.reduce((sum, { size }) => sum + size, 0) > MAX_INFLATED_BYTES) {
    throw tooLarge(`${formatCount(MAX_INFLATED_BYTES / MIB)} MB before compression`);
  }
}

export function readManifest(json: unknown, chunksFound: number): Manifest {
  if (!manifestSchema.isValidSync(json, { strict: true })) throw damaged('its list of contents is not valid');
  const unknown = json.chunks.find(({ kind }) => kind !== 'preview' && !Object.hasOwn(SHAPES, kind));
  if (unknown) throw fromNewerApp(`it has “${unknown.kind}” records`);
  if (json.chunks.length !== chunksFound) throw damaged('it does not hold the parts that it lists');
  const manifest = json as Manifest;
  refuseOversizeChunks(manifest.chunks);
  return manifest;
}
