import type { Sql } from './sql';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's async API that the app uses. */
export interface SqliteHandle {
  execAsync(sql: string): Promise<void>;
  prepareAsync(sql: string): Promise<{
    executeAsync<Row>(parameters: SqlValue[]): Promise<{ getAllAsync(): Promise<Row[]> }>;
    finalizeAsync(): Promise<void>;
  }>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}

/** The database, or a transaction on it. */
export interface Db {
  /** Runs one statement, and gives its rows. */
  query<Row>(statement: Sql): Promise<Row[]>;
  /** Joins the transaction that it is called on, if any. `work` must use only `trx`: the database waits for it. */
  transaction<T>(work: (trx: Db) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

/** The connection, for the caller whose turn it is. */
function held(handle: SqliteHandle): Db {
  const db: Db = {
    async query<Row>({ sql, values }: Sql) {
      const statement = await handle.prepareAsync(sql);
      try {
        return await (await statement.executeAsync<Row>(values as SqlValue[])).getAllAsync();
      } finally {
        // A failed statement also fails to finalize, and that error would hide the real one.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    transaction: work => work(db),
    close: () => handle.closeAsync(),
  };
  return db;
}

/** Hands the one connection to one caller at a time, so that a rollback never takes another caller's write with it. */
export function shareConnection(handle: SqliteHandle): Db {
  const connection = held(handle);
  let last: Promise<unknown> = Promise.resolve();

  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  }

  async function transact<T>(work: (trx: Db) => Promise<T>): Promise<T> {
    await handle.execAsync('BEGIN');
    try {
      const result = await work(connection);
      await handle.execAsync('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has already rolled back, and a second rollback would hide the cause.
      if (await handle.isInTransactionAsync()) await handle.execAsync('ROLLBACK');
      throw error;
    }
  }

  return {
    query: statement => inTurn(() => connection.query(statement)),
    transaction: work => inTurn(() => transact(work)),
    close: () => inTurn(connection.close),
  };
}
