import { expect, test } from './app';

test('Check 4, tap tempo: four taps half a second apart give 120', async ({
  page,
  app,
}) => {
  await page.goto('/');
  await app.tap('Metronome');
  // Timed in the page, since a millisecond a tap shows in the result.
  await app.control('Tap tempo').evaluate(button => {
    const start = performance.now();
    for (let taps = 0; taps < 4; ) {
      if (performance.now() >= start + 500 * taps) {
        button.click();
        taps++;
      }
    }
  });
  await expect(page.getByTestId('bpm')).toHaveText('120');
});

test('Check 5, tempo trainer: 70 after bar 2, 80 after bar 4, then it holds', async ({
  page,
  app,
}) => {
  await page.goto('/');
  await app.tap('Metronome', 'Tempo Trainer');
  await app.tap(
    ...Array(20).fill('Decrease End BPM'),
    ...Array(5).fill('Increase Step'),
  );
  await app.tap('Decrease Bars per step', 'Decrease Bars per step', 'Start');
  await expect(app.text('60 to 80, +10 every 2 bars')).toBeVisible();

  const tempoOfEachBar = [];
  for (let bar = 1; bar <= 7; bar++) {
    for (const beat of ['1', '2']) {
      await page.waitForFunction(
        number =>
          document.querySelector('[data-testid=sounding-beat]')?.textContent ===
          number,
        beat,
      );
    }
    tempoOfEachBar.push(Number(await page.getByTestId('bpm').textContent()));
  }
  expect(tempoOfEachBar).toEqual([60, 60, 70, 70, 80, 80, 80]);
});
