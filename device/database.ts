import { open } from '@op-engineering/op-sqlite';
import type { Database, SqlRow } from '../ports';

/** AppDelegate.swift keeps the folder of this name out of iCloud backups. */
const FOLDER = 'Practice';

export async function openDatabase(): Promise<Database> {
  const database = open({ name: 'truebow.sqlite', location: FOLDER });
  // Off at every open, and a batch cannot set it, being a transaction.
  await database.execute('PRAGMA foreign_keys = ON');
  return {
    async read(sql, parameters) {
      const { rows } = await database.execute(sql, parameters);
      return rows as SqlRow[];
    },
    async write(commands) {
      await database.executeBatch(commands);
    },
  };
}
