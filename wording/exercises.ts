import { notesOfRound, rangeOf } from '../practice/exercise/sequence';
import {
  openingPattern,
  type ExerciseSetup,
  type ScaleType,
} from '../practice/exercise/setup';
import type { Cue } from '../practice/run/cue';
import { counted, dotted } from './figures';
import { writtenNote } from './notes';

export const SCALE_LABELS: Record<ScaleType, string> = {
  major: 'Major',
  minorNatural: 'Natural minor',
  minorHarmonic: 'Harmonic minor',
  minorMelodic: 'Melodic minor',
};

export const TYPE_LABELS: Record<ExerciseSetup['type'], string> = {
  ...SCALE_LABELS,
  major: 'Major scale',
  arpMajor: 'Major arpeggio',
  arpMinor: 'Minor arpeggio',
  combined: 'Combined',
};

export const DIRECTION_LABELS: Record<ExerciseSetup['direction'], string> = {
  up: 'Up',
  down: 'Down',
  upDown: 'Up-down',
};

export const MODE_LABELS: Record<ExerciseSetup['mode'], string> = {
  free: 'Own pace',
  tempo: 'Tempo',
};

export const MODE_RULES: Record<ExerciseSetup['mode'], string> = {
  free: 'A note moves on once you have held it in tune.',
  tempo:
    'One note to a click. Before a pitch repeats, rest until the next bar.',
};

export const RANGE_PROBLEMS = {
  tooLow: 'Lowest note is below the G string',
  tooHigh: "Highest note is above the violin's range",
};

/** "D major scale", "A minor arpeggio", "G harmonic minor scale and arpeggio". */
export function exerciseTitle(setup: ExerciseSetup): string {
  const pattern = openingPattern(setup);
  const name =
    pattern === 'arpMajor' || pattern === 'arpMinor'
      ? TYPE_LABELS[pattern]
      : `${SCALE_LABELS[pattern]} scale`;
  const rest = setup.type === 'combined' ? ' and arpeggio' : '';
  return `${writtenNote(setup.tonic)} ${name.toLowerCase()}${rest}`;
}

/** "1 octave · 2 rounds · 60 BPM". */
export function exerciseTerms({
  octaves,
  direction,
  rounds,
  mode,
  bpm,
}: ExerciseSetup): string {
  return dotted(
    counted(octaves, 'octave') +
      (direction === 'upDown' ? '' : ` ${direction}`),
    rounds > 1 && counted(rounds, 'round'),
    mode === 'tempo' ? `${bpm} BPM` : 'own pace',
  );
}

/** "G3 to G5 · 29 notes". */
export function exerciseExtent(setup: ExerciseSetup): string {
  const { lowest, highest } = rangeOf(setup);
  const notes = counted(notesOfRound(setup).length * setup.rounds, 'note');
  return dotted(
    `${writtenNote(lowest)} to ${writtenNote(highest)}`,
    setup.rounds > 1 ? `${notes} in ${setup.rounds} rounds` : notes,
  );
}

export function cueText(cue: Cue): string {
  return cue.kind === 'ready'
    ? 'Get ready'
    : `${cue.kind === 'rest' ? 'Rest' : 'Count-in'} ${cue.count}`;
}
