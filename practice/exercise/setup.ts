import { Note } from 'tonal';
import * as v from 'valibot';
import { keyOn, TONICS, type Key } from '../../music/key';
import { OPEN_STRINGS } from '../../music/strings';
import { choiceField, numberField, switchField, type Limits } from '../fields';

const SCALE_TYPES = [
  'major',
  'minorNatural',
  'minorHarmonic',
  'minorMelodic',
] as const;
export const START_OCTAVES = [3, 4, 5, 6] as const;
export const OCTAVE_COUNTS = [1, 2, 3] as const;
export const ROUND_LIMITS: Limits = { min: 1, max: 10, step: 1 };
export const TEMPO_LIMITS: Limits = { min: 20, max: 200, step: 1 };

const ChoicesSchema = v.object({
  type: choiceField(
    [...SCALE_TYPES, 'arpMajor', 'arpMinor', 'combined'],
    'major',
  ),
  /** The scale that a combined exercise begins with. */
  combinedScale: choiceField(SCALE_TYPES, 'major'),
  tonic: choiceField([...TONICS.major, ...TONICS.minor], 'G'),
  /** The octave of the lowest tonic, also going down. */
  startOctave: choiceField(START_OCTAVES, 3),
  octaves: choiceField(OCTAVE_COUNTS, 2),
  direction: choiceField(['up', 'down', 'upDown'], 'upDown'),
  rounds: numberField(ROUND_LIMITS, 1),
  mode: choiceField(['free', 'tempo'], 'free'),
  bpm: numberField(TEMPO_LIMITS, 60),
  countIn: switchField(true),
});

export type SetupChoices = v.InferOutput<typeof ChoicesSchema>;
export type ScaleType = SetupChoices['combinedScale'];

export interface ExerciseSetup extends SetupChoices {
  /** The same for setups that ask for the same playing, so that their takes can be compared. */
  id: string;
}

/** The scale or arpeggio that the exercise begins with. */
export function openingPattern({ type, combinedScale }: SetupChoices) {
  return type === 'combined' ? combinedScale : type;
}

export function keyOf(setup: SetupChoices): Key {
  const major = ['major', 'arpMajor'].includes(openingPattern(setup));
  return keyOn(setup.tonic, major ? 'major' : 'minor');
}

function completeSetup(choices: SetupChoices): ExerciseSetup {
  const { tonic } = keyOf(choices);
  const id = [
    choices.type === 'combined' ? `${choices.combinedScale}+arp` : choices.type,
    `${tonic}${choices.startOctave}`,
    choices.octaves,
    choices.direction,
    choices.rounds,
    choices.mode === 'tempo' ? choices.bpm : choices.mode,
  ].join(' ');
  return { ...choices, tonic, id };
}

/** A new tonic starts in its lowest playable octave. */
export function changeSetup(
  setup: ExerciseSetup,
  change: Partial<SetupChoices>,
): ExerciseSetup {
  const startOctave = change.tonic
    ? lowestOctave(change.tonic)
    : setup.startOctave;
  return completeSetup({ ...setup, startOctave, ...change });
}

function lowestOctave(tonic: string) {
  return Note.get(`${tonic}3`).height >= OPEN_STRINGS[0].midi ? 3 : 4;
}

export const SetupSchema = v.pipe(ChoicesSchema, v.transform(completeSetup));
export const DEFAULT_SETUP: ExerciseSetup = v.parse(SetupSchema, {});
