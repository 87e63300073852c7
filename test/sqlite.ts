import { wasmDatabase } from '../dev/sqlite/wasmDatabase';

// Node's own require, because Jest's cannot load an ES module.
const { default: loadSqlite } = process
  .getBuiltinModule('module')
  .createRequire(__filename)('@sqlite.org/sqlite-wasm');

let sqlite;
beforeAll(async () => {
  sqlite = await loadSqlite();
});

/** A real SQLite in memory. */
export const newSqlite = () => new sqlite.oo1.DB();

/** The port over one, whose writes can be made to fail. */
export function newDatabase() {
  const { read, write } = wasmDatabase(newSqlite());
  const database = {
    failing: false,
    read,
    write: commands =>
      database.failing
        ? Promise.reject(new Error('The disk is full.'))
        : write(commands),
  };
  return database;
}
