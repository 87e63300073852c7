import { bowed } from '../../dev/signals';
import { expect, test } from './app';
import { microphoneHearing } from './microphoneFile';

test.use({ ...microphoneHearing('a440', bowed(440, 20)), colorScheme: 'dark' });

const GREEN = 'rgb(76, 212, 138)';
const AMBER = 'rgb(242, 179, 61)';

test('Check 1, default tuner: 440 Hz is A4 within 2 cents, in green', async ({
  page,
  app,
}) => {
  await page.goto('/');
  await expect(app.readout).toHaveText(
    /^A4.*In tune.*Hz · (0|[+−][12]) cents?$/,
  );
  await expect(app.readout.getByText('A', { exact: true })).toHaveCSS(
    'color',
    GREEN,
  );
  await expect(page.getByTestId('needle')).toHaveCSS('background-color', GREEN);
  await expect(app.control('A string, in tune')).toBeVisible();
});

test('Check 2, changed A4: at 442, 440 Hz is an A 8 cents flat', async ({
  page,
  app,
}) => {
  const needle = page.getByTestId('needle');
  await page.goto('/');
  await app.tap('442');
  await expect(app.readout).toHaveText(/^A4.*8 cents flat.*Hz · −8 cents$/);
  await expect(needle).toHaveCSS('background-color', AMBER);
  await expect(needle).toHaveAttribute('style', /rotate\(-[78]\./);
  await expect(page.locator('#announcements')).toHaveText('A, 8 cents flat');
});

/** Every file that the page has stored, and the names of its other stores. */
async function everythingStored() {
  const files = [];
  const folders = [await navigator.storage.getDirectory()];
  for (const folder of folders) {
    for await (const entry of folder.values()) {
      if (entry.kind === 'directory') {
        folders.push(entry);
      } else {
        files.push([
          ...new Uint8Array(await (await entry.getFile()).arrayBuffer()),
        ]);
      }
    }
  }
  const others = [...(await indexedDB.databases()), ...(await caches.keys())];
  return { files, others, preferences: JSON.stringify(localStorage) };
}

test('Check 9, no audio saved: a take is Hz and cents, and there is no audio file', async ({
  page,
  app,
}) => {
  await page.goto('/');
  await app.tap('Record');
  await expect(app.text('1:57 left')).toBeVisible();
  await app.tap('Stop', 'Back', 'Takes');
  await expect(app.takeRows).toHaveCount(1);

  const { files, others, preferences } = await page.evaluate(everythingStored);
  // SQLite's file pool puts a header before each file, and keeps a few empty ones ready.
  const [database, ...rest] = files
    .map(bytes => Buffer.from(bytes.slice(4096)))
    .filter(file => file.length > 0);
  expect([...rest, ...others]).toEqual([]);
  expect(preferences.length).toBeLessThan(500);
  expect(database.toString('latin1', 0, 15)).toBe('SQLite format 3');

  const { default: loadSqlite } = await import('@sqlite.org/sqlite-wasm');
  const { capi, oo1 } = await loadSqlite();
  capi.sqlite3_js_posix_create_file('/copy', new Uint8Array(database));
  const copy = new oo1.DB('/copy');
  const tables = copy.selectValues(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rows = tables.flatMap(table =>
    copy.selectObjects(`SELECT * FROM ${table}`),
  );
  expect(JSON.stringify(rows).length).toBeLessThan(5000);
  expect(rows).toContainEqual(
    expect.objectContaining({
      measuredHz: expect.closeTo(440, 0),
      cents: expect.closeTo(0, 0),
    }),
  );
});
