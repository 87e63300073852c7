import { expect, test } from './app';

test('Check 12, delete take: it goes, and stays gone after a restart', async ({
  page,
  app,
}) => {
  await page.goto('/?takes=2');
  await app.tap('Takes');
  const { x, y, width } = await app.takeRows.first().boundingBox();
  await page.mouse.move(x + width - 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 30, { steps: 12 });
  await page.mouse.up();
  await app.text('Delete').first().click();
  await expect(
    page.getByRole('alertdialog', { name: 'Delete this take?' }),
  ).toBeVisible();
  await app.tap('Delete');
  await expect(app.takeRows).toHaveText([/^Tuner take/]);

  await page.reload();
  await app.tap('Takes');
  await expect(app.takeRows).toHaveText([/^Tuner take/]);
});

test('a reload in mid-take leaves a partial take', async ({ page, app }) => {
  await app.openWithViolin('/');
  await app.tap('Record');
  await app.play([
    { seconds: 0.5 },
    ...[293.7, 440, 659.3].map(hz => ({ hz, seconds: 1.5 })),
  ]);
  await expect(page.getByRole('group', { name: 'Notes so far' })).toContainText(
    'A4',
  );
  await page.reload();
  await app.tap('Takes', /^Tuner take.*partial/);
  await expect(app.control('Note 1, D4, in tune')).toBeVisible();
});

test('a long history loads as it is scrolled', async ({ page, app }) => {
  await page.goto('/?plan=pro&takes=100');
  await app.tap('Takes');
  const seen = new Set();
  await app.takeRows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    // Two takes of one day may read alike, but their bars differ.
    const rows = await app.takeRows.evaluateAll(all =>
      all.map(row => row.innerHTML),
    );
    rows.forEach(row => seen.add(row));
    expect(seen.size).toBe(100);
  }).toPass({ intervals: [150], timeout: 60_000 });
});

test('a bar far along the chart brings its row into view, under the chart', async ({
  page,
  app,
}) => {
  await page.goto('/?plan=pro&takes=6');
  await app.tap('Takes', /^B flat major/);
  await app.control(/^Note 1,/).hover();
  await page.mouse.wheel(20_000, 0);
  await app.tap(/^Note 618,/);
  await expect(app.control('As played')).toBeInViewport({ ratio: 1 });
  await expect(app.control(/^Note 618,/)).toBeInViewport({ ratio: 1 });
});
