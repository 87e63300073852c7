import { range, uniq } from 'es-toolkit';
import { Chord, Note, Scale } from 'tonal';
import type { Spelling } from '../../music/spelling';
import { OPEN_STRINGS, openStringAt, openStringHz } from '../../music/strings';
import { temperedHz } from '../../music/temperament';
import type { Settings } from '../settings';
import { keyOf, openingPattern, type ExerciseSetup } from './setup';
import type { ExerciseStep } from './step';

const HIGHEST_MIDI = Note.get('C8').height;

/** Tonal's names for each pattern, going up and coming down. */
const PATTERNS = {
  major: { of: Scale, up: 'major', down: 'major' },
  minorNatural: { of: Scale, up: 'minor', down: 'minor' },
  minorHarmonic: { of: Scale, up: 'harmonic minor', down: 'harmonic minor' },
  minorMelodic: { of: Scale, up: 'melodic minor', down: 'minor' },
  arpMajor: { of: Chord, up: 'major', down: 'major' },
  arpMinor: { of: Chord, up: 'minor', down: 'minor' },
};

function patternNotes(
  pattern: keyof typeof PATTERNS,
  { tonic, startOctave, octaves, direction }: ExerciseSetup,
): Spelling[] {
  const rising = (way: 'up' | 'down') => [
    ...range(startOctave, startOctave + octaves).flatMap(octave =>
      PATTERNS[pattern].of
        .get(PATTERNS[pattern][way])
        .intervals.map(Note.transposeFrom(`${tonic}${octave}`)),
    ),
    `${tonic}${startOctave + octaves}`,
  ];
  const up = rising('up');
  const down = rising('down').reverse();
  return { up, down, upDown: [...up, ...down.slice(1)] }[direction];
}

export function notesOfRound(setup: ExerciseSetup): Spelling[] {
  const opening = patternNotes(openingPattern(setup), setup);
  if (setup.type !== 'combined') {
    return opening;
  }
  const arpeggio = keyOf(setup).mode === 'major' ? 'arpMajor' : 'arpMinor';
  return [...opening, ...patternNotes(arpeggio, setup)];
}

export function rangeOf({ tonic, startOctave, octaves }: ExerciseSetup) {
  return {
    lowest: `${tonic}${startOctave}`,
    highest: `${tonic}${startOctave + octaves}`,
  };
}

export function rangeProblem(
  setup: ExerciseSetup,
): 'tooLow' | 'tooHigh' | null {
  const { lowest, highest } = rangeOf(setup);
  if (Note.get(lowest).height < OPEN_STRINGS[0].midi) {
    return 'tooLow';
  }
  return Note.get(highest).height > HIGHEST_MIDI ? 'tooHigh' : null;
}

type RunTuning = Pick<Settings, 'a4Hz' | 'temperament' | 'pureFifths'>;

/** Every expected note, through all the rounds. */
export function stepsOf(
  setup: ExerciseSetup,
  tuning: RunTuning,
): ExerciseStep[] {
  const oneRound = notesOfRound(setup).map(spelling => {
    const { height: midi } = Note.get(spelling);
    // An open string cannot be bent to the temperament.
    const string = openStringAt(midi);
    const openHz = string ? [openStringHz(string, tuning)] : [];
    return {
      spelling,
      midi,
      targetsHz: uniq([temperedHz(spelling, setup.tonic, tuning), ...openHz]),
    };
  });
  return range(1, setup.rounds + 1).flatMap(round =>
    oneRound.map(step => ({ ...step, round })),
  );
}
