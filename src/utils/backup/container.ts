import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { LEAST_KEY_COST, MAX_CHUNKS, MOST_KEY_COST } from '../../data/archiveLimits';
import type { Bytes, KeyRecipe } from '../../types/backup';
import { Refusal } from '../parsed';
import { damaged, fromNewerApp, refuseOversizeArchive } from './refusals';

// The part of an archive that can be read without the passphrase: a header, then frames. See docs/backup-format.md.

const MAGIC = utf8ToBytes('EYEFOLK\0');
const FORMAT = 1;
const AT = { format: 8, memoryKiB: 12, passes: 16, lanes: 20, salt: 24, id: 40 };
export const HEADER_BYTES = 56;
const LENGTH_BYTES = 4;

export interface Header {
  id: string;
  recipe: KeyRecipe;
}

export interface Container extends Header {
  /** The sealed manifest, then the sealed chunks. */
  frames: Uint8Array[];
}

const cutShort = (): Refusal => damaged('part of it is missing');

function uint32(value: number): Uint8Array {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

function part(bytes: Uint8Array, start: number, length: number): Uint8Array {
  if (start + length > bytes.length) throw cutShort();
  return bytes.subarray(start, start + length);
}

function uint32At(bytes: Uint8Array, start: number): number {
  const { buffer, byteOffset } = part(bytes, start, 4);
  return new DataView(buffer).getUint32(byteOffset);
}

const headerBytes = ({ id, recipe: { memoryKiB, passes, lanes, salt } }: Header): Uint8Array =>
  concatBytes(MAGIC, ...[FORMAT, memoryKiB, passes, lanes].map(uint32), hexToBytes(salt), hexToBytes(id));

/** Authenticated with each frame, which ties the frame to this header and to its place in the order. */
export const frameContext = (header: Header, index: number): Uint8Array =>
  concatBytes(headerBytes(header), uint32(index));

/** Needs only the first `HEADER_BYTES` of an archive. */
export function readHeader(bytes: Uint8Array): Header {
  if (MAGIC.some((byte, index) => bytes[index] !== byte)) throw new Refusal('This is not an Eyefolk backup.');
  const format = uint32At(bytes, AT.format);
  if (format !== FORMAT) throw format > FORMAT ? fromNewerApp(`format ${format}`) : damaged('its format is unknown');

  function cost(name: keyof typeof LEAST_KEY_COST): number {
    const value = uint32At(bytes, AT[name]);
    if (value < LEAST_KEY_COST[name] || value > MOST_KEY_COST[name]) throw damaged('its key settings are out of range');
    return value;
  }
  const hex = (name: 'salt' | 'id'): string => bytesToHex(part(bytes, AT[name], 16));
  return {
    id: hex('id'),
    recipe: { memoryKiB: cost('memoryKiB'), passes: cost('passes'), lanes: cost('lanes'), salt: hex('salt') },
  };
}

/** Refuses whatever can be refused before the passphrase is asked for. The frames are views, not copies. */
export function readContainer(bytes: Uint8Array): Container {
  refuseOversizeArchive(bytes.length);
  const header = readHeader(bytes);
  const frames: Uint8Array[] = [];
  let start = HEADER_BYTES;
  do {
    if (frames.length > MAX_CHUNKS) throw damaged('it has too many parts');
    const frame = part(bytes, start + LENGTH_BYTES, uint32At(bytes, start));
    frames.push(frame);
    start += LENGTH_BYTES + frame.length;
  } while (start < bytes.length);
  return { ...header, frames };
}

export function writeContainer({ frames, ...header }: Container): Bytes {
  const size = frames.reduce((sum, frame) => sum + LENGTH_BYTES + frame.length, HEADER_BYTES);
  refuseOversizeArchive(size);
  const bytes = new Uint8Array(size);
  let start = 0;
  for (const piece of [headerBytes(header), ...frames.flatMap(frame => [uint32(frame.length), frame])]) {
    bytes.set(piece, start);
    start += piece.length;
  }
  return bytes;
}
