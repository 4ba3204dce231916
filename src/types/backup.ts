import type { RecordKind } from './records';

export type Bytes = Uint8Array<ArrayBuffer>;

/** An encrypted backup. Its id is random, says nothing about the records, and can be read without the passphrase. */
export interface Archive {
  id: string;
  createdAt: string;
  bytes: Bytes;
}

/** Somewhere that keeps archives. It throws a `Refusal` to say what went wrong in its own words. */
export interface BackupPlace {
  /** The name under which the device remembers the archive that it last stored here, or restored from here. */
  id: string;
  words: {
    backupTitle: string;
    /** Where the backup will go. */
    backupIntro: string;
    /** Shown while `write` runs. */
    writing: string;
    /** Where the backup now is. */
    written: string;
    restoreTitle: string;
    restoreIntro: string;
    /** The button that calls `read`. */
    read: string;
  };
  /** True once the archive is stored whole, and false if the user backed out. */
  write(archive: Archive): Promise<boolean>;
  /** Offered after `write`, to pass a copy on. */
  share?(archive: Archive): Promise<void>;
  /** Null if the user backed out. */
  read(): Promise<Bytes | null>;
}

/** What Argon2id needs, besides the passphrase, to make a key. */
export interface KeyRecipe {
  memoryKiB: number;
  passes: number;
  lanes: number;
  /** 16 bytes, in hex. */
  salt: string;
}

/** Recognises a passphrase, and reveals neither it nor its key. */
export interface PassphraseCheck {
  recipe: KeyRecipe;
  proof: string;
}

/** One chunk of an archive: some records of one kind, or one drawing's PNG. `size` is its length once inflated. */
export type ChunkEntry = { size: number } & ({ kind: RecordKind } | { kind: 'preview'; name: string });

export interface Manifest {
  createdAt: string;
  chunks: ChunkEntry[];
}

export type RecordCounts = Record<RecordKind, number>;

/** Hears how much is done, from 0 to 1. It stops the work by throwing. */
export type OnProgress = (fraction: number) => void;

export interface Progress {
  step: string;
  /** Null for a step that cannot tell. */
  percent: number | null;
}
