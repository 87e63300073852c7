import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { PitchDetector } from 'pitchy';
import { Note } from 'tonal';
import { App } from '../../App';
import { shiftByCents } from '../../music/frequency';
import { FakePhone } from '../fakes/FakePhone';
import {
  harmonicTone,
  join,
  SAMPLE_RATE,
  seededDraw,
  silence,
  vibrato,
} from '../../dev/signals';

// What a player does to the real <App>, on a fake phone with a fake clock.

const FRAME_SECONDS = 0.02;

export let phone;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 17, 42) });
  phone = new FakePhone();
  // Ear questions and ids are drawn from it.
  const draw = seededDraw();
  Math.random = () => draw(0, 1);
});

afterEach(() => {
  jest.clearAllTimers();
});

/** In short steps, so that screens render and their effects run as time passes. */
export async function wait(seconds = 0) {
  let ms = Math.round(seconds * 1000);
  do {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(ms, 250)));
  } while ((ms -= 250) > 0);
}

export async function happen(event) {
  await act(async () => {
    event();
  });
  await wait(FRAME_SECONDS);
}

export async function launch() {
  render(<App ports={phone.ports()} />);
  await wait();
  await wait(0.1);
}

export function launchAsPro() {
  phone.store.owned = 'monthly';
  return launch();
}

export async function restart({ hoursLater = 0 } = {}) {
  await act(async () => phone.kill());
  screen.unmount();
  jest.setSystemTime(Date.now() + hoursLater * 3_600_000);
  await launch();
}

export async function leaveAndReturn() {
  await happen(() => phone.setInFront(false));
  await wait(0.5);
  await happen(() => phone.setInFront(true));
}

const CONTROLS = /^(button|radio|tab|switch|checkbox)$/;

/** The last of that name, which is the dialog's when one is open. */
export function control(name) {
  return screen
    .getAllByLabelText(name)
    .findLast(({ props }) => CONTROLS.test(props.role));
}

export async function tap(...names) {
  for (const name of names) {
    await happen(() => fireEvent.press(control(name)));
  }
}

export function choose(group, name) {
  return happen(() =>
    fireEvent.press(within(screen.getByLabelText(group)).getByLabelText(name)),
  );
}

/** The pitch that the speaker is about to sound, by a detector that is not ours. */
export function hzSounding() {
  const from = phone.speaker.currentTime + 0.15;
  const sound = phone.speaker.render(from, from + 0.1);
  return PitchDetector.forFloat32Array(sound.length).findPitch(
    sound,
    SAMPLE_RATE,
  )[0];
}

/** `note('F#4', { cents: -15 })`, on a violin tuned to A = 440. */
export function note(
  name,
  { cents = 0, seconds = 0.6, vibratoCents = 0 } = {},
) {
  return tone(
    vibrato(shiftByCents(Note.freq(name), cents), vibratoCents),
    seconds,
  );
}

export const tone = (pitch, seconds) =>
  harmonicTone(pitch, seconds, [1, 0.5, 0.3, 0.2, 0.1]);

export const detached = notes =>
  join(...notes.flatMap(sound => [sound, silence(0.15)]));

/** Returns as the sound ends, while it is still on screen. */
export async function play(...sounds) {
  const sound = join(...sounds);
  phone.microphone.play(sound);
  await wait(sound.length / SAMPLE_RATE);
}
