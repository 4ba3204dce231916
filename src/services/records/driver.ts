import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's async API that the app uses. */
export interface SqliteHandle {
  execAsync(sql: string): Promise<void>;
  prepareAsync(sql: string): Promise<{
    executeAsync<Row>(parameters: SqlValue[]): Promise<{ changes: number; getAllAsync(): Promise<Row[]> }>;
    finalizeAsync(): Promise<void>;
  }>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}

function connectionTo(handle: SqliteHandle): DatabaseConnection {
  return {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const statement = await handle.prepareAsync(sql);
      try {
        const result = await statement.executeAsync<Row>(parameters as SqlValue[]);
        return { rows: await result.getAllAsync(), numAffectedRows: BigInt(result.changes) };
      } finally {
        // A failed statement also fails to finalize, and that error would hide the real one.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    streamQuery() {
      throw new Error('Read in pages: a stream would hold the only connection');
    },
  };
}

/** Hands the one connection to one caller at a time, so that a rollback never takes another caller's write with it. */
function driverFor(handle: SqliteHandle): Driver {
  const connection = connectionTo(handle);
  let queue = Promise.resolve();
  let release = (): void => undefined;
  return {
    init: async () => undefined,
    acquireConnection: () =>
      new Promise(grant => {
        queue = queue.then(
          () =>
            new Promise<void>(done => {
              release = done;
              grant(connection);
            }),
        );
      }),
    releaseConnection: async () => release(),
    beginTransaction: () => handle.execAsync('BEGIN'),
    commitTransaction: () => handle.execAsync('COMMIT'),
    async rollbackTransaction() {
      // On a full disk SQLite has already rolled back, and a second rollback would hide the cause.
      if (await handle.isInTransactionAsync()) await handle.execAsync('ROLLBACK');
    },
    destroy: () => handle.closeAsync(),
  };
}

export const dialectFor = (handle: SqliteHandle): Dialect => ({
  createDriver: () => driverFor(handle),
  createAdapter: () => new SqliteAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: db => new SqliteIntrospector(db),
});
