import { Interval } from 'tonal';
import type { EarQuestion } from '../practice/ear/questions';
import { outcomeOf, type EarAnswer } from '../practice/ear/session';
import { centsOff } from './figures';
import { intervalName } from './fingering';
import { writtenNote } from './notes';

/** "F♯4", or for an interval "F♯4, a major third up". */
function answerName({ given, target }: EarQuestion): string {
  const name = writtenNote(target.spelling);
  if (given === null) {
    return name;
  }
  // By ear an interval is its size, whatever the two notes happen to be called.
  const semitones = target.midi - given.midi;
  return `${name}, ${semitones > 0 ? 'up' : 'down'} ${sizeName(
    Math.abs(semitones),
  )}`;
}

function sizeName(semitones: number): string {
  const name =
    semitones === 6
      ? 'tritone'
      : intervalName(Interval.fromSemitones(semitones));
  return `${name === 'octave' ? 'an' : 'a'} ${name}`;
}

export function referenceName({ given }: EarQuestion): string {
  return given ? writtenNote(given.spelling) : 'open A';
}

export function feedbackText(question: EarQuestion, answer: EarAnswer | null) {
  const was = `It was ${answerName(question)}.`;
  if (answer === null) {
    return { title: 'Skipped', text: was };
  }
  const semitones = answer.midi - question.target.midi;
  const did = answer.cents === null ? 'You chose' : 'You played';
  switch (outcomeOf(question.target.midi, answer.midi)) {
    case 'correct':
      return {
        title: 'Correct',
        text:
          answer.cents === null
            ? was
            : `${was} You were ${centsOff(answer.cents)}.`,
      };
    case 'wrongOctave': {
      const octaves =
        Math.abs(semitones) === 12
          ? 'an octave'
          : `${Math.abs(semitones) / 12} octaves`;
      return {
        title: 'Incorrect',
        text: `${was} ${did} it ${octaves} too ${
          semitones > 0 ? 'high' : 'low'
        }.`,
      };
    }
    case 'incorrect':
      return {
        title: 'Incorrect',
        text: `${was} ${did} ${writtenNote(answer.spelling)}.`,
      };
  }
}
