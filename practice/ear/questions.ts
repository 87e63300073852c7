import {
  distinctPitches,
  POSITIONS,
  spotsOf,
  type Position,
  type Spot,
} from '../../music/fingerboard';

export const QUESTION_COUNT = 10;
const WIDEST_INTERVAL = 12;

export interface EarOptions {
  kind: 'notes' | 'intervals';
  /** Questions come from first position up to this one. */
  highestPosition: Position;
}

export interface EarQuestion {
  /** The fingerboard to show, on which the answer lies. */
  position: Position;
  /** The named first note of an interval. */
  given: Spot | null;
  target: Spot;
}

/** `random` draws from 0 up to 1. */
export function drawQuestions(
  options: EarOptions,
  random: () => number,
): EarQuestion[] {
  const draw = <Item>(items: readonly Item[]) =>
    items[Math.floor(random() * items.length)];
  const questions: EarQuestion[] = [];
  while (questions.length < QUESTION_COUNT) {
    const position = draw(POSITIONS.slice(0, options.highestPosition));
    // A higher position is drilled on its own notes, not on open strings.
    const pitches = distinctPitches(
      spotsOf(position, null).filter(
        ({ finger }) => position === 1 || finger > 0,
      ),
    );
    const given = options.kind === 'intervals' ? draw(pitches) : null;
    const target = draw(
      pitches.filter(
        ({ midi }) =>
          midi !== questions.at(-1)?.target.midi &&
          (given === null ||
            (midi !== given.midi &&
              Math.abs(midi - given.midi) <= WIDEST_INTERVAL)),
      ),
    );
    questions.push({ position, given, target });
  }
  return questions;
}
