export const MIB = 1024 * 1024;

/** An archive is held in memory whole. A million records take about an eighth of this. */
export const MAX_ARCHIVE_BYTES = 256 * MIB;
/** All of an archive's chunks, once inflated. */
export const MAX_INFLATED_BYTES = 1024 * MIB;
export const MAX_CHUNK_BYTES = 16 * MIB;
export const MAX_CHUNKS = 100_000;
export const MAX_CHUNK_RECORDS = 10_000;

/** OWASP's minimum for Argon2id, which new passphrases use, and the most that a phone is asked to compute. */
export const LEAST_KEY_COST = { memoryKiB: 19 * 1024, passes: 2, lanes: 1 };
export const MOST_KEY_COST = { memoryKiB: 64 * 1024, passes: 4, lanes: 4 };

export const MIN_PASSPHRASE_CHARS = 8;
