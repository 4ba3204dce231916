import { Database } from 'node-sqlite3-wasm';
import { connect } from '../../src/services/records/database';
import type { Db, SqliteHandle, SqlValue } from '../../src/services/records/connection';

export interface NodeSqlite extends SqliteHandle {
  /** For bare SQL, in tests and as the benchmark's baseline. */
  raw: Database;
}

/** Real SQLite behind expo-sqlite's API. Foreign keys start off, as they do in Expo. */
export function openNodeSqlite(file?: string): NodeSqlite {
  const raw = new Database(file);
  raw.exec('PRAGMA foreign_keys = OFF');
  return {
    raw,
    execAsync: async sql => raw.exec(sql),
    isInTransactionAsync: async () => raw.inTransaction,
    closeAsync: async () => raw.close(),
    async prepareAsync(sql) {
      const statement = raw.prepare(sql);
      return {
        async executeAsync<Row>(parameters: SqlValue[]) {
          const rows = statement.all(parameters) as Row[];
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => statement.finalize(),
      };
    },
  };
}

/** The app's database, in memory unless a file is given. */
export const openScratchRecords = (file?: string): Promise<Db> => connect(openNodeSqlite(file));
