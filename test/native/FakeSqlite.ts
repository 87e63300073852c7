import { wasmDatabase } from '../../dev/sqlite/wasmDatabase';
import type { SqlValue } from '../../ports';
import { newSqlite } from '../sqlite';

/** The native half of op-sqlite, over a real SQLite in memory. */
export class FakeSqlite {
  /** The folder that the database was opened in. */
  location?: string;

  open({ location }: { location?: string }) {
    this.location = location;
    const sqlite = newSqlite();
    const { write } = wasmDatabase(sqlite);
    sqlite.exec('PRAGMA foreign_keys = OFF');
    return {
      execute: async (sql: string, parameters?: SqlValue[]) => ({
        rows: sqlite.selectObjects(sql, parameters),
      }),
      executeBatch: write,
      flushPendingReactiveQueries: async () => {},
    };
  }
}
