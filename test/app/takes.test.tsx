import { fireEvent, screen } from '@testing-library/react-native';
import { fillWithSampleTakes } from '../../dev/sampleTakes';
import { centsFrom } from '../../music/frequency';
import { silence } from '../../dev/signals';
import {
  control,
  detached,
  happen,
  hzSounding,
  launch,
  launchAsPro,
  note,
  phone,
  play,
  restart,
  tap,
  wait,
} from './player';

const EMPTY = 'No takes yet — press Record on the Tuner or finish an exercise';
const rows = () => screen.queryAllByLabelText(/mean .* cents off$/);
const spellings = take => take.notes.map(({ spelling }) => spelling);

async function record(...sounds) {
  await tap('Record');
  await play(...sounds);
  await tap('Stop');
}

test('Stop opens a review that is true of what was played, the sounding note included', async () => {
  const flat = note('F#4', { cents: -15 });
  await launch();
  await record(
    detached([note('D4'), flat, note('A4'), flat, note('D5'), flat]),
    flat,
  );
  expect(
    screen.getByText('F♯4 was flat 4 times out of 4, by about 15 cents.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('3/7')).toBeOnTheScreen();
  expect(await phone.storedTakes()).toMatchObject([
    { source: 'tuner', status: 'complete' },
  ]);
});

test('chart and table select together, and the note plays as aimed and as played', async () => {
  await launch();
  await record(note('G4'), note('A4', { cents: -20 }));
  await tap('Note 2, A4, 20 cents flat');
  expect(control(/^A4, 20 cents flat, target 440.0 hertz/)).toBeExpanded();
  await tap('Target');
  expect(centsFrom(440, hzSounding())).toBeCloseTo(0, 0);
  await tap('As played');
  expect(centsFrom(440, hzSounding())).toBeCloseTo(-20, 0);
});

test('Hide needle gives nothing away until the review', async () => {
  phone.screenReaderOn = true;
  await launch();
  await tap('Record', 'Hide needle');
  await play(note('A4', { cents: 12, seconds: 1 }), silence(0.5));
  expect(screen.queryByText(/12/)).toBeNull();
  expect(phone.announced).toEqual([]);
  await tap('Stop');
  expect(control('Note 1, A4, 12 cents sharp')).toBeOnTheScreen();
});

test('with no steady note nothing is saved, and the quick ones are counted', async () => {
  await launch();
  await record(
    ...['A4', 'B4', 'C#5', 'D5'].map(name => note(name, { seconds: 0.18 })),
  );
  expect(
    screen.getByText(
      'No steady notes heard. Hold each note a little longer. 4 notes were too quick to judge.',
    ),
  ).toBeOnTheScreen();
  expect(await phone.storedTakes()).toEqual([]);
});

test('a take stops by itself after two minutes', async () => {
  await launch();
  await tap('Record');
  await play(note('A4'));
  await wait(118);
  expect(screen.getByText('0:02 left')).toBeOnTheScreen();
  await wait(2);
  expect(screen.getByRole('heading', { name: 'Tuner take' })).toBeOnTheScreen();
  expect(await phone.storedTakes()).toMatchObject([{ status: 'complete' }]);
});

test.each([
  [
    'a call',
    () => happen(() => phone.speaker.emit('interrupted')),
    ['D4', 'E4'],
  ],
  ['the background', () => happen(() => phone.setInFront(false)), ['D4', 'E4']],
  ['leaving the screen', () => tap('Metronome'), ['D4', 'E4']],
  ['a killed app', () => restart(), ['D4']],
])('%s leaves a partial take', async (_, event, kept) => {
  await launch();
  await tap('Record');
  await play(note('D4'), note('E4', { seconds: 1 }));
  await event();
  const [take] = await phone.storedTakes();
  expect([take.status, spellings(take)]).toEqual(['partial', kept]);
});

test('with pure fifths a take has the same targets as the needle', async () => {
  await launch();
  await tap(/Adjust A4/, 'Pure fifths', 'Done');
  await record(note('G3', { cents: -3.9 }));
  expect(control('Note 1, G3, in tune')).toBeOnTheScreen();
});

test('a later A4 does not rewrite a take', async () => {
  await launch();
  await record(note('A4'));
  await tap('Back', '443', 'Takes', /^Tuner take/);
  expect(control(/^A4, in tune, target 440.0/)).toBeOnTheScreen();
});

test('a take that cannot be written stays on screen, is told of once, and is written later', async () => {
  await launch();
  phone.database.failing = true;
  await record(note('D4'), note('E4'));
  await tap('Back', 'Takes');
  await wait(6);
  expect(rows()).toHaveLength(1);
  expect(phone.announced).toEqual([expect.stringMatching(/^Could not save/)]);
  phone.database.failing = false;
  await wait(6);
  expect((await phone.storedTakes()).map(spellings)).toEqual([['D4', 'E4']]);
});

test.each([
  [/could not be opened/, broken => (phone.databaseOpens = !broken)],
  [
    /from a newer Truebow/,
    broken =>
      phone.database.write([[`PRAGMA user_version = ${broken ? 99 : 1}`]]),
  ],
])(
  'a database that says %s is kept, and the tuner works',
  async (message, setBroken) => {
    await fillWithSampleTakes(phone.database, 2);
    await setBroken(true);
    await launch();
    await play(note('A4'));
    expect(screen.getByText('In tune')).toBeOnTheScreen();
    await tap('Takes');
    await wait(6);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY)).toBeNull();
    await setBroken(false);
    await tap('Retry');
    expect(rows()).toHaveLength(2);
  },
);

test("a screen reader deletes through the row's action, after confirming", async () => {
  await fillWithSampleTakes(phone.database, 1);
  await launch();
  await tap('Takes');
  const ask = () =>
    happen(() =>
      fireEvent(rows()[0], 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
      }),
    );
  await ask();
  await tap('Cancel');
  expect(await phone.storedTakes()).toHaveLength(1);
  await ask();
  await tap('Delete');
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
  expect(await phone.storedTakes()).toEqual([]);
});

test('a tendency unfolds by octave, and too little evidence is not called in tune', async () => {
  await launchAsPro();
  await record(
    detached([
      ...['F#4', 'F#4', 'F#4', 'F#5'].map(name => note(name, { cents: -12 })),
      note('A4'),
    ]),
  );
  await tap('Back', 'Takes', 'F sharp, 12 cents flat over 4 notes');
  expect(control('A, only 1 note, too few to tell')).toBeOnTheScreen();
  expect(screen.getByText('12 cents flat over 3 notes')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('From 3 Jan, 12 cents flat over 4 notes'),
  ).toBeOnTheScreen();
});
