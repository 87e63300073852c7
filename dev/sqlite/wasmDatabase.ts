import type { Database as Sqlite } from '@sqlite.org/sqlite-wasm';
import { invariant } from 'es-toolkit';
import type { Database, SqlRow, SqlValue } from '../../ports';

/** Refuses what a phone would refuse, or would quietly get wrong. */
function check(sql: string, rows: SqlValue[][]): void {
  invariant(!sql.includes(';'), 'Send one statement at a time.');
  invariant(
    rows.length > 0,
    'A command with no rows would run once, with nothing bound.',
  );
  invariant(
    rows.every(row =>
      row.every(
        value =>
          value === null || typeof value === 'string' || Number.isFinite(value),
      ),
    ),
    'Bind only numbers, strings and null.',
  );
}

/** The Database port over a real SQLite in WebAssembly. */
export function wasmDatabase(sqlite: Sqlite): Database {
  sqlite.exec('PRAGMA foreign_keys = ON');

  function run(sql: string, rows: SqlValue[][]) {
    check(sql, rows);
    const statement = sqlite.prepare(sql);
    try {
      rows.forEach(row =>
        (row.length > 0 ? statement.bind(row) : statement).stepReset(),
      );
    } finally {
      statement.finalize();
    }
  }

  return {
    async read(sql, parameters) {
      check(sql, [parameters ?? []]);
      invariant(sql.startsWith('SELECT'), 'A read begins with SELECT.');
      return sqlite.selectObjects(sql, parameters) as SqlRow[];
    },
    async write(commands) {
      invariant(commands.length > 0, 'A batch cannot be empty.');
      sqlite.transaction(() =>
        commands.forEach(([sql, rows = [[]]]) => run(sql, rows)),
      );
    },
  };
}
