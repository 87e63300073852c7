import { newDatabase } from '../test/sqlite';
import { Archive } from './Archive';

const FIRST = [
  'CREATE TABLE notes (name TEXT)',
  "INSERT INTO notes VALUES ('A4')",
];
const SECOND = ['ALTER TABLE notes ADD cents REAL DEFAULT 0'];

let database;
const archiveOf = (...migrations) =>
  new Archive(async () => database, migrations);
const notesIn = archive => archive.read('SELECT * FROM notes');

beforeEach(async () => {
  database = newDatabase();
  await notesIn(archiveOf(FIRST));
});

test('only the migrations that are missing run', async () => {
  expect(await notesIn(archiveOf(FIRST, SECOND))).toEqual([
    { name: 'A4', cents: 0 },
  ]);
});

test('a migration that fails leaves the database as it was', async () => {
  const archive = archiveOf(FIRST, ['DELETE FROM notes', 'NOT SQL']);
  await expect(notesIn(archive)).rejects.toThrow('syntax');
  expect(archive.problem).toBe('unopened');
  expect(await notesIn(archiveOf(FIRST))).toEqual([{ name: 'A4' }]);
});

test('a newer database is neither read nor written', async () => {
  await notesIn(archiveOf(FIRST, SECOND));
  const older = archiveOf(FIRST);
  await expect(older.write([['DELETE FROM notes']])).rejects.toThrow('newer');
  expect(older.problem).toBe('newer');
  expect(await notesIn(database)).toHaveLength(1);
});
