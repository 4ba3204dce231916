import { Inflate, strFromU8, strToU8 } from 'fflate';
import { MIB } from '../../data/archiveLimits';
import type { Bytes } from '../../types/backup';
import { damaged } from './refusals';

// Small enough that compressing one never holds up the screen for long.
const USUAL_CHUNK_BYTES = MIB / 2;
// DEFLATE expands at most 1,032 times, so this bounds what is inflated past a chunk's stated size.
const INFLATE_STEP_BYTES = 16 * 1024;

export const toJson = (value: unknown): Uint8Array => strToU8(JSON.stringify(value));

export function fromJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    // The parser's own message would quote the records.
    throw damaged('part of it cannot be read');
  }
}

/** Records as JSON with one list per field, which is half the size of a list of objects, and deflates better. */
export function toChunks<T extends object>(records: readonly T[]): Uint8Array[] {
  const fields = Object.keys(records[0] ?? {}) as (keyof T)[];
  const json = toJson(Object.fromEntries(fields.map(field => [field, records.map(record => record[field])])));
  if (json.length <= USUAL_CHUNK_BYTES || records.length === 1) return [json];
  const half = Math.ceil(records.length / 2);
  return [...toChunks(records.slice(0, half)), ...toChunks(records.slice(half))];
}

/** Inflates to exactly `size` bytes, and gives up as soon as there are more. */
export function inflateExactly(deflated: Uint8Array, size: number): Bytes {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate(piece => {
    // Throws when the piece does not fit.
    bytes.set(piece, filled);
    filled += piece.length;
  });
  try {
    for (let start = 0; start < deflated.length; start += INFLATE_STEP_BYTES) {
      const end = start + INFLATE_STEP_BYTES;
      inflater.push(deflated.subarray(start, end), end >= deflated.length);
    }
    if (filled === size) return bytes;
  } catch {
    // Too long and unreadable are refused in the same words as too short.
  }
  throw damaged('part of it is not the size that it states');
}
