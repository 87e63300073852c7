import dayjs from 'dayjs';
import { chunk, memoize, range } from 'es-toolkit';
import { shiftByCents } from '../music/frequency';
import type { Database } from '../ports';
import { stepsOf } from '../practice/exercise/sequence';
import {
  changeSetup,
  DEFAULT_SETUP,
  type ExerciseSetup,
} from '../practice/exercise/setup';
import { DEFAULT_SETTINGS } from '../practice/settings';
import type { Take } from '../practice/takes/take';
import { exerciseNote } from '../practice/takes/takeNote';
import { Archive } from '../storage/Archive';
import { putTake } from '../storage/takeTables';
import { seededDraw } from './signals';

const HOURS_APART = 8;
const TUNER_NOTES = 40;
const NOTE_MS = 900;
/** This player's habits, in cents from C. */
const LEANS = [1, -7, 0, 6, 1, 8, -13, -1, -6, 0, 4, 5];

const COMBINED = changeSetup(DEFAULT_SETUP, {
  tonic: 'Bb',
  type: 'combined',
  octaves: 3,
  mode: 'tempo',
});
/** One take is as long as a take can be. */
const LONGEST = { age: 5, setup: changeSetup(COMBINED, { rounds: 10 }) };

/** Null is a tuner take. */
const ROUTINE: (ExerciseSetup | null)[] = [
  changeSetup(DEFAULT_SETUP, {
    tonic: 'D',
    octaves: 1,
    rounds: 2,
    mode: 'tempo',
  }),
  null,
  DEFAULT_SETUP,
  changeSetup(DEFAULT_SETUP, {
    tonic: 'A',
    type: 'arpMinor',
    rounds: 3,
    mode: 'tempo',
    bpm: 72,
  }),
  null,
  COMBINED,
];

const stepsFor = memoize((setup: ExerciseSetup) =>
  stepsOf(setup, DEFAULT_SETTINGS),
);

/** A plausible take, the same for the same age. They come three a day, with 40 notes on average. */
export function sampleTake(age: number, now = new Date()): Take {
  const draw = seededDraw(age + 1);
  const setup =
    age === LONGEST.age ? LONGEST.setup : ROUTINE[age % ROUTINE.length];
  const scale = stepsFor(setup ?? DEFAULT_SETUP);
  const steps = setup
    ? scale
    : range(TUNER_NOTES).map(
        index => scale[4 + ((index + Math.floor(draw(0, 3))) % 20)],
      );
  const notes = steps.map((step, index) => {
    const hzAt = (cents: number) => shiftByCents(step.targetsHz[0], cents);
    const aimed = LEANS[step.midi % 12] + draw(-5, 5);
    const cents = setup?.mode === 'free' ? aimed / 4 : aimed;
    const slip = aimed + draw(-7, 3) - cents;
    const vibrato = { widthCents: draw(12, 26), rateHz: draw(5.2, 6.4) };
    const contour = range(0, NOTE_MS, 25).map(
      ms =>
        slip * Math.exp(-ms / 100) +
        Math.min(1, ms / 250) *
          (vibrato.widthCents / 2) *
          Math.sin((2 * Math.PI * vibrato.rateHz * ms) / 1000),
    );
    const heard = {
      startMs: index * 1000,
      durationMs: NOTE_MS,
      measuredHz: hzAt(cents),
      landingHz: hzAt(cents + slip),
      settleMs: 30 * Math.abs(slip),
      clarity: draw(0.93, 1),
      vibrato,
      contour,
    };
    return exerciseNote(heard, index, step);
  });
  const { a4Hz, toleranceCents, temperament } = DEFAULT_SETTINGS;
  return {
    id: `sample-${age}`,
    createdAt: dayjs(now)
      .subtract(age * HOURS_APART, 'hour')
      .subtract(draw(5, 90), 'minute')
      .toISOString(),
    source: setup ? 'exercise' : 'tuner',
    setup,
    a4Hz,
    toleranceCents,
    temperament,
    status: 'complete',
    quickNotes: 0,
    notes,
  };
}

/** Does nothing to a database that has takes. */
export async function fillWithSampleTakes(
  database: Database,
  count: number,
): Promise<void> {
  const archive = new Archive(async () => database);
  if (
    count > 0 &&
    (await archive.read('SELECT id FROM takes LIMIT 1')).length === 0
  ) {
    for (const ages of chunk(range(count), 200)) {
      await archive.write(ages.flatMap(age => putTake(sampleTake(age))));
    }
  }
}
