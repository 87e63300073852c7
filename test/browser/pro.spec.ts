import { expect, test } from './app';

const DAY_MS = 86_400_000;

test('Check 6, free fingerboard lock: position 3 opens the Paywall', async ({
  page,
  app,
}) => {
  await page.goto('/');
  await app.tap('Fingerboard', '3rd position, needs Pro');
  await expect(app.title('Truebow Pro')).toBeVisible();
  await app.tap('Close');
  await expect(app.control('1st position')).toBeChecked();
});

test('Check 10, free take history: 3 of 5 takes, and a Pro prompt for the older 2', async ({
  page,
  app,
}) => {
  await page.goto('/?takes=5');
  await app.tap('Takes');
  await expect(app.text('2 older takes')).toBeVisible();
  await expect(app.takeRows).toHaveCount(3);
  await app.tap('See every take with Pro', /^Yearly/);
  await expect(app.takeRows).toHaveCount(5);
});

test('Check 11, offline entitlement: Pro survives a restart within 7 days', async ({
  page,
  app,
}) => {
  await page.goto('/?plan=pro&takes=5');
  await app.tap('Takes');
  await expect(app.takeRows).toHaveCount(5);

  await page.clock.setFixedTime(Date.now() + 6.9 * DAY_MS);
  await page.goto('/?store=fail');
  await app.tap('Practice');
  await expect(app.control('Start Practice')).toBeVisible();

  await page.clock.setFixedTime(Date.now() + 7.1 * DAY_MS);
  await page.reload();
  await expect(app.control('Practice, needs Pro')).toBeVisible();
});
