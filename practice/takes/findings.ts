import { groupBy, maxBy, mean, meanBy, orderBy, uniq } from 'es-toolkit';
import { Note } from 'tonal';
import type { Spelling } from '../../music/spelling';
import { openStringAt } from '../../music/strings';
import { verdictOf } from '../verdict';
import { isJudgedByLanding, judgedNotes, type JudgedNote } from './review';
import type { Take } from './take';

/** Fewer notes than this are chance. */
export const HABIT_EVIDENCE = 3;
/** A habit shows in at least this share of its chances. */
const HABIT_SHARE = 2 / 3;
/** Corrections are worth a word sooner: notes that land well need none. */
const SLIDE_SHARE = 1 / 3;
/** A smaller difference between two figures is within a good player's scatter. */
const CLEAR_CENTS = 6;
const MOST_FINDINGS = 2;

type Side = 'sharp' | 'flat';
const SIDES = ['flat', 'sharp'] as const;

/** It happened `times` out of `chances`, by `cents` on average. */
interface Evidence {
  side: Side;
  times: number;
  chances: number;
  cents: number;
}

type Habit = Evidence &
  (
    | { kind: 'tuning'; openPitches: Spelling[] }
    | { kind: 'note'; spelling: Spelling }
    | { kind: 'lean' | 'slide' | 'descent' }
  );

export type Finding =
  | Habit
  | { kind: 'furthest'; spelling: Spelling; cents: number }
  | { kind: 'clean' | 'cleanWithGaps' | 'nothingJudged' };

/** The side on which most of these notes fall, if it is a habit. */
function sideOf(notes: readonly JudgedNote[]): Evidence[] {
  return SIDES.flatMap(side => {
    const off = notes.filter(({ verdict }) => verdict === side);
    return evidence(
      side,
      off.map(({ cents }) => cents),
      notes.length,
      HABIT_SHARE,
    );
  });
}

function evidence(
  side: Side,
  cents: number[],
  chances: number,
  share: number,
): Evidence[] {
  return cents.length >= Math.max(HABIT_EVIDENCE, share * chances)
    ? [{ side, times: cents.length, chances, cents: Math.abs(mean(cents)) }]
    : [];
}

/** Of these differences, the clear ones to one side. */
function clearly(side: Side, differences: number[]): number[] {
  return differences.filter(
    cents => (side === 'sharp' ? cents : -cents) >= CLEAR_CENTS,
  );
}

/** Many different notes off to one side. When open-string pitches are too, the violin is. */
function generalLean(judged: readonly JudgedNote[]): Habit[] {
  return sideOf(judged).flatMap((lean): Habit[] => {
    const off = judged.filter(({ verdict }) => verdict === lean.side);
    if (
      uniq(off.map(({ note }) => note.targetMidi % 12)).length < HABIT_EVIDENCE
    ) {
      return [];
    }
    const open = judged.filter(({ note }) => openStringAt(note.targetMidi));
    const openPitches = Note.sortedUniqNames(
      open.map(({ note }) => note.spelling),
    );
    return openPitches.length > 1 && open.every(note => off.includes(note))
      ? [{ kind: 'tuning', openPitches, ...lean }]
      : [{ kind: 'lean', ...lean }];
  });
}

/** A note that keeps falling to one side: in all its octaves, or else in one. */
function noteHabits(judged: readonly JudgedNote[]): Habit[] {
  const habitOf = (spelling: Spelling, notes: JudgedNote[]) =>
    sideOf(notes).map(found => ({ kind: 'note' as const, spelling, ...found }));
  const byName = groupBy(judged, ({ note }) => Note.pitchClass(note.spelling));
  return Object.entries(byName).flatMap(([name, notes]) => {
    const octaves = Object.entries(groupBy(notes, ({ note }) => note.spelling));
    const inOneOctave = octaves.flatMap(octave => habitOf(...octave));
    return (
      maxBy([...inOneOctave, ...habitOf(name, notes)], ({ times }) => times) ??
      []
    );
  });
}

/** Notes that land out of tune and then move toward the target. */
function slides(
  judged: readonly JudgedNote[],
  toleranceCents: number,
): Habit[] {
  const [low, high] = SIDES.map(side =>
    clearly(
      side,
      judged.flatMap(({ note: { landingCents, cents } }) =>
        landingCents !== null &&
        cents !== null &&
        verdictOf(landingCents, toleranceCents) === side
          ? landingCents - cents
          : [],
      ),
    ),
  );
  const [side, most, others] =
    low.length > high.length
      ? (['flat', low, high] as const)
      : (['sharp', high, low] as const);
  return most.length < 2 * others.length
    ? []
    : evidence(side, most, judged.length, SLIDE_SHARE).map(found => ({
        kind: 'slide',
        ...found,
      }));
}

/** Compares each pitch with itself, so that a bad note is not blamed on the direction. */
function descents(judged: readonly JudgedNote[], { notes }: Take): Habit[] {
  const way = ({ note }: JudgedNote) =>
    note.index && Math.sign(note.targetMidi - notes[note.index - 1].targetMidi);
  const differences = Object.values(
    groupBy(judged, ({ note }) => note.targetMidi),
  ).flatMap(same => {
    const [down, up] = [-1, 1].map(sign =>
      same.filter(note => way(note) === sign),
    );
    return down.length > 0 && up.length > 0
      ? meanBy(down, ({ cents }) => cents) - meanBy(up, ({ cents }) => cents)
      : [];
  });
  return SIDES.flatMap(side =>
    evidence(side, clearly(side, differences), differences.length, HABIT_SHARE),
  ).map(found => ({ kind: 'descent', ...found }));
}

function withoutHabit(judged: readonly JudgedNote[], take: Take): Finding {
  const furthest = maxBy(judged, ({ cents }) => Math.abs(cents));
  if (!furthest) {
    return { kind: 'nothingJudged' };
  }
  if (furthest.verdict !== 'inTune') {
    return {
      kind: 'furthest',
      spelling: furthest.note.spelling,
      cents: furthest.cents,
    };
  }
  return {
    kind: judged.length === take.notes.length ? 'clean' : 'cleanWithGaps',
  };
}

/** The one or two things that a teacher would say first. */
export function findingsOf(take: Take): Finding[] {
  const judged = judgedNotes(take);
  const leans = generalLean(judged);
  const standsOut = (habit: Habit) =>
    leans.every(
      lean =>
        habit.side !== lean.side || habit.cents >= lean.cents + CLEAR_CENTS,
    );
  const particular = orderBy(
    [...noteHabits(judged).filter(standsOut), ...descents(judged, take)],
    [({ times, cents }) => times * cents],
    ['desc'],
  );
  const slid = slides(judged, take.toleranceCents);
  // At own pace every note came into tune in the end, which clears the violin,
  // and a lean of the landings says no more than the slides do.
  const habits = isJudgedByLanding(take)
    ? [...slid, ...particular]
    : [...leans, ...particular.slice(0, 1), ...slid, ...particular.slice(1)];
  const plain = withoutHabit(judged, take);
  const findings = plain.kind === 'furthest' ? habits : [plain, ...slid];
  return findings.length > 0 ? findings.slice(0, MOST_FINDINGS) : [plain];
}
