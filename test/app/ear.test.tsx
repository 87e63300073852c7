import { screen } from '@testing-library/react-native';
import { Note } from 'tonal';
import { spotsOf } from '../../music/fingerboard';
import { spokenSpot } from '../../wording/fingering';
import {
  control,
  happen,
  hzSounding,
  launch,
  launchAsPro,
  leaveAndReturn,
  note,
  phone,
  play,
  restart,
  tap,
  wait,
} from './player';

const prompt = () => screen.getByTestId('prompt');

async function waitFor(text) {
  for (let tries = 0; tries < 60 && !screen.queryByText(text); tries++) {
    await wait(0.1);
  }
  expect(screen.getByText(text)).toBeOnTheScreen();
}

/** Finds the answer as a player does: by listening. */
async function hearQuestion() {
  await waitFor('Find this note');
  const name = Note.fromFreq(hzSounding());
  await waitFor('Your turn');
  return name;
}

function tapPitch(name) {
  const position = Number(
    screen.getByText(/position$/).props.children.match(/(\d).. position/)[1],
  );
  return tap(
    spokenSpot(
      spotsOf(position, null).findLast(({ midi }) => midi === Note.midi(name)),
    ),
  );
}

test('with the microphone denied, ten taps give a score that is kept', async () => {
  phone.microphone.grants = false;
  await launch();
  await tap('Ear Training', 'Start');
  expect(prompt()).toHaveTextContent(/This is open A/);
  for (let question = 1; question <= 10; question++) {
    const name = await hearQuestion();
    const wrong = name === 'G3' ? 'A3' : 'G3';
    await tapPitch(question === 4 ? wrong : name);
    expect(
      screen.getByText(question === 4 ? 'Incorrect' : 'Correct'),
    ).toBeOnTheScreen();
    await tap(question < 10 ? 'Next' : 'Score');
  }
  expect(screen.getByText('9/10')).toBeOnTheScreen();
  await restart();
  await tap('Ear Training');
  expect(screen.getByText('9/10')).toBeOnTheScreen();
});

test.each(['Bowed', 'Pizzicato', 'Synth'])(
  'neither silence nor its own sound is an answer: %s',
  async sound => {
    await launch();
    await tap('Fingerboard', sound, 'Ear Training', 'Start');
    await hearQuestion();
    await tap('Replay');
    await wait(5);
    expect(prompt()).toHaveTextContent(/Your turn/);
  },
);

test('a played answer shows its cents, names an octave error, and moves on by itself', async () => {
  await launch();
  await tap('Ear Training', 'Start');
  await play(note(await hearQuestion(), { cents: -40 }));
  expect(prompt()).toHaveTextContent(/Correct.*You were 40 cents flat/);
  await play(note(await hearQuestion(), { cents: 1200 }));
  expect(prompt()).toHaveTextContent(
    /Incorrect.*You played it an octave too high/,
  );
  await leaveAndReturn();
  await waitFor(/^Question 3 of 10/);
});

test('a question that was cut off is asked again on return', async () => {
  await launch();
  await tap('Ear Training', 'Start');
  await leaveAndReturn();
  await tapPitch(await hearQuestion());
  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('a call silences the question until Replay', async () => {
  await launch();
  await tap('Ear Training', 'Start');
  await happen(() => phone.speaker.emit('interrupted'));
  await wait(1);
  expect(phone.speaker.leases).toBe(0);
  await tap('Replay');
  await tapPitch(await hearQuestion());
  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('intervals and a range are Pro', async () => {
  await launch();
  await tap('Ear Training');
  expect(control('Intervals, needs Pro')).toBeOnTheScreen();
  expect(control('3rd position, needs Pro')).toBeOnTheScreen();
});

test('an interval names its first note, and then itself', async () => {
  await launchAsPro();
  await tap('Ear Training', 'Intervals', '7th position', 'Start');
  expect(prompt()).toHaveTextContent(/This is [A-G][♯♭]?\d/);
  await tapPitch(await hearQuestion());
  expect(prompt()).toHaveTextContent(/Correct.*, (up|down) an? /);
});
