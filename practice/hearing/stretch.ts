import { clamp, meanBy, sumBy } from 'es-toolkit';

/** Pitches in this folder are cents above this, so that they can be added and averaged. */
export const BASE_HZ = 1;

/** Sound around one pitch, frame by frame, with its dropouts filled in. */
export interface Stretch {
  /** On the frames' clock. */
  start: number;
  seconds: number;
  cents: number[];
  levels: number[];
  clarity: number;
  /** The share of its frames that were no dropout. */
  heardShare: number;
}

export function frameSecondsOf({ seconds, cents }: Stretch): number {
  return seconds / cents.length;
}

export function endOf({ start, seconds }: Stretch): number {
  return start + seconds;
}

/** What sounded between two times, which may be nothing. */
export function partOf(stretch: Stretch, from: number, to: number): Stretch {
  const { start, cents, levels } = stretch;
  const frameSeconds = frameSecondsOf(stretch);
  const [first, end] = [from, to].map(time =>
    clamp(Math.round((time - start) / frameSeconds), 0, cents.length),
  );
  return {
    ...stretch,
    start: start + first * frameSeconds,
    seconds: (end - first) * frameSeconds,
    cents: cents.slice(first, end),
    levels: levels.slice(first, end),
  };
}

/** End to end, without the rests between them. */
export function joinStretches(stretches: readonly Stretch[]): Stretch {
  return {
    start: stretches[0].start,
    seconds: sumBy(stretches, stretch => stretch.seconds),
    cents: stretches.flatMap(stretch => stretch.cents),
    levels: stretches.flatMap(stretch => stretch.levels),
    clarity: meanBy(stretches, stretch => stretch.clarity),
    heardShare: meanBy(stretches, stretch => stretch.heardShare),
  };
}
