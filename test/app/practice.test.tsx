import { screen } from '@testing-library/react-native';
import { silence } from '../../dev/signals';
import {
  choose,
  control,
  happen,
  launchAsPro,
  note,
  phone,
  play,
  restart,
  tap,
  wait,
} from './player';

const ARPEGGIO = ['G3', 'B3', 'D4', 'G4'];

async function setUpArpeggio() {
  await launchAsPro();
  await tap('Practice', 'Major arpeggio', 'Up');
  await choose('Octave range', '1');
}

describe('the setup', () => {
  test.each([
    ['C', '3', 'Lowest note is below the G string'],
    ['D', '6', "Highest note is above the violin's range"],
  ])('refuses two octaves from %s%s', async (tonic, octave, message) => {
    await launchAsPro();
    await tap('Practice', tonic);
    expect(control('Start Practice')).toBeEnabled();
    await choose('Start octave', octave);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(control('Start Practice')).toBeDisabled();
  });

  test('Repeat last brings back the last run, also after a restart', async () => {
    await setUpArpeggio();
    await tap('Start Practice', 'Stop');
    await restart();
    await tap('Practice');
    expect(screen.getByText('G3 to G5 · 29 notes')).toBeOnTheScreen();
    await tap('Repeat last');
    expect(screen.getByText('G3 to G4 · 4 notes')).toBeOnTheScreen();
  });
});

describe('at own pace', () => {
  test('a wrong octave is named and does not pass, nor does a flat note; a centred vibrato does', async () => {
    await setUpArpeggio();
    await tap('Start Practice');
    await play(note('G4'));
    expect(screen.getByText('Hearing G4')).toBeOnTheScreen();
    await play(note('G3', { cents: -15 }));
    expect(screen.getByText('note 1/4, round 1/1')).toBeOnTheScreen();
    await play(note('G3', { vibratoCents: 40, seconds: 1 }));
    expect(screen.getByText('note 2/4, round 1/1')).toBeOnTheScreen();
  });

  test('a wrong note held before the right one is kept, but not a check against an open string', async () => {
    await setUpArpeggio();
    await tap('Start Practice');
    await play(
      ...['G3', 'Bb3', 'B3', 'A4', 'D4', 'G4'].map(name => note(name)),
    );
    expect(control('Note 2, B3, played B flat for B')).toBeOnTheScreen();
    expect(screen.getByText('3/4')).toBeOnTheScreen();
  });

  test('a screen reader hears the target, and which way to go', async () => {
    phone.screenReaderOn = true;
    await setUpArpeggio();
    await tap('Start Practice');
    await play(note('G3', { cents: -15, seconds: 1 }));
    expect(phone.announced).toEqual(['G3', 'G, 15 cents flat']);
  });

  test('the summary leads with the landings, and a repeat is compared with it', async () => {
    await setUpArpeggio();
    await tap('Start Practice');
    await play(
      ...ARPEGGIO.flatMap(name => [
        note(name, { cents: -20, seconds: 0.3 }),
        note(name, { seconds: 0.7 }),
      ]),
    );
    expect(
      screen.getByText(
        '4 of 4 notes landed low and slid up, by about 20 cents.',
      ),
    ).toBeOnTheScreen();
    await tap('Repeat exercise');
    await play(...ARPEGGIO.map(name => note(name)));
    expect(
      screen.getByText('A clean take: every note landed within 5 cents.'),
    ).toBeOnTheScreen();
    await tap('Review note by note', /^Note 2,/);
    expect(screen.getByText('since last take')).toBeOnTheScreen();
    expect(
      screen.getByText('Last take −20 · now 20 cents closer'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Stop', 'Save', ['partial']],
    ['Back', 'Save', ['partial']],
    ['Stop', 'Discard', []],
    ['Back', 'Discard', []],
  ])('%s asks, and %s does as it says', async (stop, answer, kept) => {
    await setUpArpeggio();
    await tap('Start Practice');
    await play(note('G3'));
    await tap(stop);
    expect(screen.getByText('Save partial take?')).toBeOnTheScreen();
    await tap(answer);
    expect((await phone.storedTakes()).map(({ status }) => status)).toEqual(
      kept,
    );
    expect(phone.microphone.sink).toBeNull();
  });

  test("a denied microphone gets the Tuner's message", async () => {
    phone.microphone.grants = false;
    await setUpArpeggio();
    await tap('Start Practice');
    expect(
      screen.getByText('Microphone access is needed to hear your violin'),
    ).toBeOnTheScreen();
    await tap('Back');
    expect(control('Start Practice')).toBeOnTheScreen();
  });
});

describe('in tempo', () => {
  async function countIn(...more) {
    await setUpArpeggio();
    await tap('Tempo', ...more, 'Start Practice');
    await wait(4);
    while (screen.queryByText('Count-in 4')) {
      await wait(0.02);
    }
  }

  test('a flat, a wrong and a left-out note are reported exactly so', async () => {
    const beat = { seconds: 1, vibratoCents: 30 };
    await countIn();
    await play(
      note('G3', { ...beat, cents: -15 }),
      note('Bb3', beat),
      silence(1),
      note('G4', beat),
      silence(1),
    );
    expect(
      screen.getByText('1 wrong, 1 missed: left out of the mean.'),
    ).toBeOnTheScreen();
    await tap('Review note by note');
    expect(
      screen.getAllByRole('radio').map(bar => bar.props.accessibilityLabel),
    ).toEqual([
      'Note 1, G3, 15 cents flat',
      'Note 2, B3, played B flat for B',
      'Note 3, D4, missed',
      'Note 4, G4, in tune',
    ]);
  });

  test('the rest before a repeated pitch is announced and counted down', async () => {
    await countIn('Up-down', 'Increase Rounds');
    await wait(6.5);
    expect(screen.getByText('rest, then')).toBeOnTheScreen();
    await wait(1);
    expect(screen.getByText('Rest 1')).toBeOnTheScreen();
    await wait(1);
    expect(screen.getByText('note 1/7, round 2/2')).toBeOnTheScreen();
  });

  test('the click alone gives nothing but missed notes', async () => {
    await countIn();
    await wait(5);
    expect(
      screen.getByText('4 missed: left out of the mean.'),
    ).toBeOnTheScreen();
    expect(phone.speaker.leases).toBe(0);
  });

  test('an interruption stops the click and keeps a partial take', async () => {
    await countIn();
    await play(note('G3', { seconds: 1 }), note('B3'));
    await happen(() => phone.speaker.emit('interrupted'));
    expect(screen.getByText('The run was interrupted')).toBeOnTheScreen();
    expect(await phone.storedTakes()).toMatchObject([{ status: 'partial' }]);
    expect(phone.speaker.leases).toBe(0);
  });
});
