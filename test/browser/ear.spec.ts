import { PitchDetector } from 'pitchy';
import { Note } from 'tonal';
import { spotsOf } from '../../music/fingerboard';
import { spokenSpot } from '../../wording/fingering';
import { expect, test } from './app';

/** Finds the answer by listening to the speaker, which the app's microphone hears too. */
async function hearQuestion(page) {
  const shows = words =>
    page.waitForFunction(text => document.body.innerText.includes(text), words);
  await shows('Find this note');
  await page.waitForTimeout(400);
  const { samples, sampleRate } = await page.evaluate(() =>
    window.violin.listen(),
  );
  await shows('Your turn');
  const [hz] = PitchDetector.forNumberArray(samples.length).findPitch(
    samples,
    sampleRate,
  );
  return Note.get(Note.fromFreq(hz));
}

const WAYS = {
  tapping: (app, { midi }) =>
    app.tap(
      spokenSpot(spotsOf(1, null).find(spot => spot.midi === midi)),
      /^(Next|Score)$/,
    ),
  playing: (app, { freq }) =>
    app.play([{ hz: freq, seconds: 1, vibratoCents: 20 }]),
};

for (const [way, answer] of Object.entries(WAYS)) {
  test(`a whole ear session by ${way}`, async ({ page, app }) => {
    await app.openWithViolin('/');
    await app.tap('Ear Training', 'Start');
    for (let question = 0; question < 10; question++) {
      await answer(app, await hearQuestion(page));
    }
    await app.tap('Done');
    await expect(app.title('Recent scores')).toBeVisible();
    await expect(app.text('10/10')).toBeVisible();
  });
}
