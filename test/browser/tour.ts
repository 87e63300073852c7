/** Visits every screen and overlay, free and then Pro, and calls `look` at each. */
export async function tour(page, app, look, query = '') {
  const visit = async (name, ...taps) => {
    await app.tap(...taps);
    await page.waitForTimeout(700);
    await look(name);
  };
  await page.goto(`/?store=fail${query}`);
  await visit('no microphone', 'Tuner');
  await visit('no takes', 'Takes');
  await visit('store unavailable', 'Back', 'Practice, needs Pro');
  await visit('ear training', 'Close', 'Ear Training');
  await visit('ear question', 'Start');
  await app.text('Your turn').waitFor();
  await visit('ear feedback', 'G string, open, G3');
  await visit('ear score', ...Array(9).fill(['Next', 'Skip']).flat(), 'Score');
  await visit('ear scores', 'Done');

  await page.goto(`/?tone=368&takes=12${query}`);
  await visit('tuner', 'Tuner');
  await visit('A4 sheet', /^Adjust A4/);
  await visit('free takes', 'Done', 'Takes');
  await visit('tendency', /^F sharp,/);
  await visit('take', /^D major scale/);
  await visit('note', /^Note 3,/);
  await visit('delete', 'Delete take');
  await visit('own-pace take', 'Cancel', 'Back', /^G major scale/, /^Note 7,/);
  await visit('recording', 'Back', 'Back', 'Record');
  await visit('by ear', 'Hide needle');
  await visit('tuner take', 'Hide needle', 'Stop');
  await visit('metronome', 'Back', 'Metronome', 'Beat 4, normal', 'Start');
  await visit(
    'twelve beats',
    ...Array(8).fill('Increase Beats per bar'),
    'Beat 2, normal',
  );
  await visit('trainer', 'Tempo Trainer', 'Quiet Count');
  await visit('fingerboard', 'Fingerboard', 'G string, fourth finger, D4');
  await visit('settings', 'Settings');
  await visit('credits', 'About temperaments', 'Credits');
  await visit('paywall', 'See what Pro adds');
  await visit('already Pro', /^Yearly/);

  await page.reload();
  await visit('key sheet', 'Fingerboard', 'Key: No key', 'E');
  await visit(
    'double stop',
    'Done',
    '7th position',
    'Double stop',
    /^A string, .*B5/,
    /^E string, .*G sharp 6/,
  );
  await visit('practice setup', 'Tuner', 'Practice');
  await visit('practice run', 'Start Practice', ...Array(6).fill('Skip'));
  await visit('save partial take', 'Stop');
  await visit('run summary', 'Save');
  await visit(
    'tempo setup',
    'Back',
    'Combined',
    'Harmonic minor',
    'G sharp',
    'Tempo',
    'Increase BPM',
  );
  await visit('count-in', 'Start Practice');
}
