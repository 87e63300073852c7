import { groupBy, maxBy, orderBy } from 'es-toolkit';
import { Note } from 'tonal';
import type { Spelling } from '../../music/spelling';
import {
  blamedOnTuning,
  CLEAR_CENTS,
  descents,
  generalLean,
  HABIT_EVIDENCE,
  isMostly,
  noteHabits,
  slides,
  type Habit,
} from './habits';
import {
  isJudgedByLanding,
  judgedNotes,
  semitonesOff,
  type JudgedNote,
} from './review';
import type { Take, TakeNote } from './take';

const MOST_FINDINGS = 2;

export type Finding =
  | Habit
  | { kind: 'sameWrongNote'; note: TakeNote; times: number; chances: number }
  | { kind: 'fewRight'; right: number }
  | { kind: 'furthest'; spelling: Spelling; cents: number }
  | { kind: 'clean' | 'cleanWithGaps' };

/** Whether the right notes were played at all, which comes before how well. */
function aboutTheNotes(right: number, { notes }: Take): Finding[] {
  if (right < notes.length / 2) {
    return [{ kind: 'fewRight', right }];
  }
  const nameOf = ({ spelling }: TakeNote) => Note.pitchClass(spelling);
  const wrong = notes.filter(({ outcome }) => outcome === 'wrong');
  const alike = groupBy(wrong, note => `${nameOf(note)} ${semitonesOff(note)}`);
  const most = maxBy(Object.values(alike), ({ length }) => length) ?? [];
  if (most.length < HABIT_EVIDENCE) {
    return [];
  }
  const chances = notes.filter(note => nameOf(note) === nameOf(most[0])).length;
  return [
    { kind: 'sameWrongNote', note: most[0], times: most.length, chances },
  ];
}

/** The weightiest first. */
function habitsOf(judged: readonly JudgedNote[], take: Take): Habit[] {
  const leans = generalLean(judged);
  const strongLeans = leans.filter(isMostly);
  const standsOut = (habit: Habit) =>
    strongLeans.every(
      lean =>
        habit.side !== lean.side || habit.cents >= lean.cents + CLEAR_CENTS,
    );
  const particular = orderBy(
    [...noteHabits(judged).filter(standsOut), ...descents(judged, take)],
    [({ times, cents }) => times * cents],
    ['desc'],
  );
  const slid = slides(judged, take);
  // At own pace every note came into tune in the end, which clears the violin,
  // and a lean of the landings says no more than their slides do.
  const habits = isJudgedByLanding(take)
    ? [...(slid.length > 0 ? slid : strongLeans), ...particular]
    : [
        ...strongLeans.map(lean => blamedOnTuning(lean, judged)),
        ...particular.slice(0, 1),
        ...slid,
        ...particular.slice(1),
      ];
  return habits.length > 0 ? habits : leans;
}

function aboutTheIntonation(
  judged: readonly JudgedNote[],
  take: Take,
): Finding[] {
  const furthest = maxBy(judged, ({ cents }) => Math.abs(cents));
  if (!furthest) {
    return [];
  }
  if (furthest.verdict === 'inTune') {
    const kind =
      judged.length === take.notes.length ? 'clean' : 'cleanWithGaps';
    return [{ kind }, ...slides(judged, take)];
  }
  const habits = habitsOf(judged, take);
  return habits.length > 0
    ? habits
    : [
        {
          kind: 'furthest',
          spelling: furthest.note.spelling,
          cents: furthest.cents,
        },
      ];
}

/** The one or two things that a teacher would say first. */
export function findingsOf(take: Take): Finding[] {
  const judged = judgedNotes(take);
  return [
    ...aboutTheNotes(judged.length, take),
    ...aboutTheIntonation(judged, take),
  ].slice(0, MOST_FINDINGS);
}
