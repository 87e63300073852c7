import { expect, test } from './app';
import { microphoneAnswering } from './microphoneFile';

test.use(microphoneAnswering('deny'));

test('Check 3, mic denied: the message and Open Settings appear, with no crash', async ({
  page,
  app,
}) => {
  await page.goto('/');
  await expect(
    app.text('Microphone access is needed to hear your violin'),
  ).toBeVisible();
  await app.tap('Open Settings', 'Metronome');
  await expect(app.control('Start')).toBeVisible();
});
