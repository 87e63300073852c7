import { Note } from 'tonal';
import { shiftByCents } from '../../music/frequency';
import { bowed, join, silence, vibrato } from '../../dev/signals';
import { expect, test } from './app';
import { microphoneHearing } from './microphoneFile';

const UP = 'G3 A3 B3 C4 D4 E4 F#4 G4 A4 B4 C5 D5 E5 F#5 G5'.split(' ');
const G_MAJOR = [...UP, ...UP.toReversed().slice(1)];
const TO_THE_END = { timeout: 90_000 };

test.use(
  microphoneHearing(
    'g-major',
    join(
      silence(1),
      ...G_MAJOR.map(name => bowed(vibrato(Note.freq(name), 30), 0.7)),
    ),
  ),
);

test('Check 7, exercise length: G major, 2 octaves, up-down has 29 notes', async ({
  page,
  app,
}) => {
  await page.goto('/?plan=pro');
  await app.tap('Practice', 'Major scale', 'G', 'Up-down');
  await app.choose('Octave range', '2');
  await app.tap('Start Practice');
  await expect(app.text('note 1/29, round 1/1')).toBeVisible();
  await expect(app.text('Exercise complete')).toBeVisible(TO_THE_END);
  await app.tap('Back', 'Back', 'Takes');
  await expect(app.takeRows).toHaveText([/^G major scale.* 29 notes\d/]);
});

test('Check 8, repeat take: the same setup runs again and makes a new take', async ({
  page,
  app,
}) => {
  const notes = G_MAJOR.map(name => ({
    hz: Note.freq(name),
    seconds: 0.6,
    vibratoCents: 30,
  }));

  async function playAfterTheCountIn(performance) {
    await page.waitForFunction(() =>
      document.body.innerText.includes('Count-in 4'),
    );
    await app.play([{ seconds: 0.55 }, ...performance]);
    await expect(app.text('Exercise complete')).toBeVisible(TO_THE_END);
    await app.tap('Review note by note');
  }

  await app.openWithViolin('/?plan=pro');
  await app.tap(
    'Practice',
    'Tempo',
    ...Array(40).fill('Increase BPM'),
    'Start Practice',
  );
  await playAfterTheCountIn(
    notes
      .with(2, { ...notes[2], hz: shiftByCents(notes[2].hz, -15) })
      .with(4, { seconds: 0.6 })
      .with(6, { ...notes[6], hz: Note.freq('F4') }),
  );
  await expect(app.text('26/29')).toBeVisible();
  await expect(app.control(/^Note 3, B3, 1[456] cents flat/)).toBeVisible();
  await expect(app.control('Note 5, D4, missed')).toBeVisible();
  await expect(app.text('played F for F♯')).toBeVisible();

  await app.tap('Repeat exercise');
  await playAfterTheCountIn(notes);
  await expect(app.text(/2 octaves · 100 BPM$/)).toBeVisible();
  await expect(
    app.text('A clean take: every note was within 5 cents.'),
  ).toBeVisible();
  await expect(app.text('since last take')).toBeVisible();
  await page.reload();
  await app.tap('Takes');
  await expect(app.takeRows).toHaveCount(2);
});
