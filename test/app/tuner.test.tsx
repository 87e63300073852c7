import { fireEvent, screen, within } from '@testing-library/react-native';
import { lightPalette } from '../../theme/palettes';
import { bowed, mix, silence } from '../../dev/signals';
import {
  control,
  happen,
  hzSounding,
  launch,
  leaveAndReturn,
  note,
  phone,
  play,
  restart,
  tap,
  tone,
  wait,
} from './player';

const readout = () => within(screen.getByTestId('readout'));
const shownNote = () => readout().getByRole('img').props['aria-label'];
const DENIED = 'Microphone access is needed to hear your violin';

describe('the readout', () => {
  test.each([
    [0, 'In tune', 'inTune'],
    [5.3, 'In tune', 'inTune'],
    [5.8, '6 cents sharp', 'sharp'],
    [-12, '12 cents flat', 'flat'],
  ])('%d cents reads "%s"', async (cents, words, color) => {
    await launch();
    await play(note('Eb4', { cents }));
    expect(shownNote()).toBe('E flat 4');
    expect(screen.getByText(words)).toHaveStyle({ color: lightPalette[color] });
  });

  test('is a dash in silence', async () => {
    await launch();
    await play(note('A4'), silence(0.5));
    expect(readout().getByText('—')).toBeOnTheScreen();
  });

  test('at A4 = 415, which survives a restart, 415 Hz is A4 and 184.4 Hz is G3', async () => {
    await launch();
    await tap('415');
    await restart();
    await play(tone(415, 0.4));
    expect(shownNote()).toBe('A4');
    await play(tone(184.4, 0.4));
    expect(shownNote()).toBe('G3');
  });

  test('holds still under a wide vibrato', async () => {
    await launch();
    phone.microphone.play(note('B4', { vibratoCents: 60, seconds: 3 }));
    await wait(0.8);
    for (let look = 0; look < 20; look++) {
      await wait(0.07);
      expect(screen.getByText('In tune')).toBeOnTheScreen();
    }
  });

  test('asks for one string at a time', async () => {
    await launch();
    await play(mix(bowed(293.66, 1, { seed: 1 }), bowed(440, 1, { seed: 2 })));
    expect(screen.getByText('One string at a time')).toBeOnTheScreen();
  });
});

describe('a string button', () => {
  test('judges nothing while its own tone sounds', async () => {
    await launch();
    await tap('A string');
    await wait(2);
    expect(screen.getByText('Playing A')).toBeOnTheScreen();
    await wait(2);
    expect(screen.getByText('Play the A string')).toBeOnTheScreen();
    expect(screen.queryByLabelText('A string, in tune')).toBeNull();
  });

  test('guides a slipped peg from 150 cents low, then ticks and lets go', async () => {
    await launch();
    await tap('D string');
    await wait(3.2);
    await play(note('D4', { cents: -150 }));
    expect(shownNote()).toBe('D4');
    expect(screen.getByText('150 cents flat')).toBeOnTheScreen();
    expect(screen.getByText(/tune up/)).toBeOnTheScreen();
    await play(note('D4', { cents: 70 }));
    expect(screen.getByText(/tune down/)).toBeOnTheScreen();
    await play(note('D4', { seconds: 1.5 }));
    expect(control('D string, in tune')).not.toBeChecked();
  });

  test.each([
    ['another open string is heard', () => play(note('G3', { cents: 20 }))],
    ['it is tapped again', () => tap('D string')],
    ['Record is pressed', () => tap('Record', 'Stop')],
  ])('lets go when %s', async (_, event) => {
    await launch();
    await tap('D string');
    await wait(3.2);
    expect(control('D string')).toBeChecked();
    await event();
    expect(control('D string')).not.toBeChecked();
  });

  test('latches its tone on a long press, following A4, until the next tap', async () => {
    await launch();
    await happen(() => fireEvent(control('G string'), 'longPress'));
    await wait(6);
    expect(screen.getByText('Playing G')).toBeOnTheScreen();
    await tap('415');
    expect(hzSounding()).toBeCloseTo(184.9, 0);
    await tap('G string');
    await wait(0.6);
    expect(screen.queryByText('Playing G')).toBeNull();
  });

  test('gives no direction for what may be a slack neighbour', async () => {
    await launch();
    await tap('E string');
    await wait(3.2);
    await play(note('A4', { cents: -70 }));
    expect(shownNote()).toBe('G sharp 4');
    expect(screen.queryByText(/tune (up|down)/)).toBeNull();
  });

  test('stays chosen when it is tapped in the middle of an in-tune note', async () => {
    await launch();
    await play(note('A4', { seconds: 1.5 }));
    await tap('A string, in tune');
    await wait(1);
    expect(control(/^A string/)).toBeChecked();
  });

  test('with pure fifths, ticks G at −3.9 cents and not at 0', async () => {
    await launch();
    await tap(/Adjust A4/, 'Pure fifths', 'Done');
    await play(note('G3', { seconds: 1.5 }));
    expect(screen.getByText('4 cents sharp')).toBeOnTheScreen();
    expect(screen.queryByLabelText('G string, in tune')).toBeNull();
    await play(note('G3', { cents: -3.9, seconds: 1.5 }));
    expect(control('G string, in tune')).toBeOnTheScreen();
  });
});

describe('the microphone', () => {
  test('when denied, offers Settings and recovers on return', async () => {
    phone.microphone.grants = false;
    await launch();
    await tap('Open Settings');
    expect(phone.openSystemSettings).toHaveBeenCalled();
    await leaveAndReturn();
    expect(screen.getByText(DENIED)).toBeOnTheScreen();
    expect(phone.microphone.prompts).toBe(1);
    phone.microphone.permitted = true;
    await leaveAndReturn();
    await play(note('A4'));
    expect(shownNote()).toBe('A4');
  });

  test.each([
    ['missing', 'No microphone was found'],
    ['busy', 'The microphone is busy'],
  ])('when %s, says so and offers Retry', async (problem, message) => {
    phone.microphone.problem = problem;
    await launch();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(control('Record')).toBeDisabled();
    phone.microphone.problem = null;
    await tap('Retry');
    await play(note('E5'));
    expect(shownNote()).toBe('E5');
  });

  test('when its buffers stop, clears the reading and comes back by itself', async () => {
    await launch();
    await play(note('A4'));
    phone.microphone.stalled = true;
    await wait(1.2);
    expect(shownNote()).toBe('No pitch');
    await play(note('D4'));
    expect(shownNote()).toBe('D4');
  });

  test('is open, and the screen awake, only while a listening screen is in front', async () => {
    const inUse = () => [phone.microphone.sink !== null, phone.awake];
    await launch();
    expect(inUse()).toEqual([true, true]);
    await tap('Metronome');
    expect(inUse()).toEqual([false, false]);
    await tap('Tuner');
    expect(inUse()).toEqual([true, true]);
    await happen(() => phone.setInFront(false));
    expect(inUse()).toEqual([false, false]);
  });
});

test('a screen reader hears a settled reading once, and again when it changes', async () => {
  phone.screenReaderOn = true;
  await launch();
  await play(
    note('A4', { cents: 3, seconds: 4 }),
    note('F#4', { cents: -9, seconds: 2 }),
  );
  expect(phone.announced).toEqual([
    'A, 3 cents sharp',
    'F sharp, 9 cents flat',
  ]);
});

test('while it listens, nothing renders again but the readout', async () => {
  function propsOutsideTheReadout() {
    const inside = screen.getByTestId('readout').findAll(() => true);
    return screen.root
      .findAll(node => !inside.includes(node))
      .map(node => node.props);
  }
  await launch();
  const before = new Set(propsOutsideTheReadout());
  await play(note('B4', { vibratoCents: 30 }), note('C5', { cents: 20 }));
  expect(shownNote()).toBe('C5');
  expect(
    propsOutsideTheReadout().filter(props => !before.has(props)),
  ).toHaveLength(0);
});
