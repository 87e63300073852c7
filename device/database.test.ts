import { readText } from '../test/native/projectFiles';
import { startPhone } from '../test/native/startPhone';

async function openOnPhone() {
  const phone = startPhone('ios');
  jest.useRealTimers();
  return { ...phone, database: await phone.openDatabase() };
}

test('deleting a row deletes the rows that belong to it', async () => {
  const { database } = await openOnPhone();
  await database.write([
    ['CREATE TABLE takes (id TEXT PRIMARY KEY)'],
    ['CREATE TABLE notes (take REFERENCES takes ON DELETE CASCADE, hz)'],
    ['INSERT INTO takes VALUES (?)', [['first'], ['second']]],
    ['INSERT INTO notes SELECT id, 440 FROM takes'],
    ['DELETE FROM takes WHERE id = ?', [['first']]],
  ]);
  expect(
    await database.read('SELECT take FROM notes WHERE hz = ?', [440]),
  ).toEqual([{ take: 'second' }]);
});

test('the database is in the folder that iOS is told to keep out of backups', async () => {
  const { sqlite } = await openOnPhone();
  const appDelegate = readText('ios/Truebow/AppDelegate.swift');
  expect(appDelegate).toContain(`appendingPathComponent("${sqlite.location}"`);
  expect(appDelegate).toContain('isExcludedFromBackup = true');
});
