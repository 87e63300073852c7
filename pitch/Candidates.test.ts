import { range } from 'es-toolkit';
import { correlated } from '../test/correlated';
import { bowed, harmonicTone, mix, noise, silence } from '../dev/signals';
import { Candidates } from './Candidates';
import { SAME_NOTE, Streak } from './Streak';

function chosenHz(
  signal: Float32Array,
  heldHz?: number,
  heldFrames = 10,
): number | null {
  const { correlator, band } = correlated(signal);
  const note = new Streak(SAME_NOTE);
  range(heldFrames).forEach(() =>
    note.follow(heldHz ? band.rate / heldHz : null),
  );
  const { lag, height } = new Candidates(correlator.lasting).choose(note);
  return height > 0 ? band.rate / lag : null;
}

test('chooses the period, and none of its multiples, in noise', () => {
  for (const seed of range(10)) {
    const signal = mix(
      bowed(2000, 0.06, { seed }),
      noise(0.06, { dbfs: -28, seed }),
    );
    expect(chosenHz(signal)).toBeCloseTo(2000, -2);
  }
});

test('a faint partial an octave below is a fundamental under a low note only', () => {
  expect(chosenHz(harmonicTone(200, 0.2, [0.1, 1]))).toBeCloseTo(200, -1);
  expect(chosenHz(harmonicTone(1200, 0.2, [0.1, 1]))).toBeCloseTo(2400, -1);
});

test('a doubtful octave goes to the note that is held', () => {
  const doubtful = harmonicTone(1000, 0.2, [0.11, 1]);
  expect(chosenHz(doubtful, 1000)).toBeCloseTo(1000, -1);
  expect(chosenHz(doubtful, 2000)).toBeCloseTo(2000, -1);
});

test('a settled note outlasts an echo that cancels its fundamental, but not a leap', () => {
  const cancelled = harmonicTone(1660, 0.2, [0.06, 1]);
  expect(chosenHz(cancelled, 1660)).toBeCloseTo(3320, -2);
  expect(chosenHz(cancelled, 1660, 30)).toBeCloseTo(1660, -2);
  expect(chosenHz(bowed(3320, 0.2), 1660, 30)).toBeCloseTo(3320, -2);
});

test('silence has no candidate', () => {
  expect(chosenHz(silence(0.05))).toBeNull();
});
