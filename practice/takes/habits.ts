import { groupBy, maxBy, mean, meanBy, uniqBy } from 'es-toolkit';
import { Note } from 'tonal';
import type { Spelling } from '../../music/spelling';
import { openStringAt } from '../../music/strings';
import { verdictOf } from '../verdict';
import type { JudgedNote } from './review';
import type { Take } from './take';

/** Fewer notes than this are chance. */
export const HABIT_EVIDENCE = 3;
const MOSTLY = 2 / 3;
const OFTEN = 1 / 3;
/** A smaller difference between two figures is within a good player's scatter. */
export const CLEAR_CENTS = 6;

const SIDES = ['flat', 'sharp'] as const;
type Side = (typeof SIDES)[number];

/** It happened `times` out of `chances`, by `cents` on average. */
interface Evidence {
  side: Side;
  times: number;
  chances: number;
  cents: number;
}

export type Habit = Evidence &
  (
    | { kind: 'tuning'; openPitches: Spelling[] }
    | { kind: 'note'; spelling: Spelling }
    | { kind: 'lean' | 'slide' | 'descent' }
  );

/** The side that has this share of the chances and twice as many as the other, if there is one. */
function evidence(
  centsOn: (side: Side) => number[],
  chances: number,
  share: number,
): Evidence[] {
  const sides = SIDES.map(centsOn);
  return SIDES.flatMap((side, index) => {
    const times = sides[index].length;
    return times >=
      Math.max(HABIT_EVIDENCE, share * chances, 2 * sides[1 - index].length)
      ? { side, times, chances, cents: Math.abs(mean(sides[index])) }
      : [];
  });
}

const onSide = (notes: readonly JudgedNote[], side: Side) =>
  notes.filter(({ verdict }) => verdict === side);

function sideOf(notes: readonly JudgedNote[], share: number): Evidence[] {
  return evidence(
    side => onSide(notes, side).map(({ cents }) => cents),
    notes.length,
    share,
  );
}

/** Of these differences, the clear ones to one side. */
function clearly(side: Side, differences: number[]): number[] {
  return differences.filter(
    cents => (side === 'sharp' ? cents : -cents) >= CLEAR_CENTS,
  );
}

export const isMostly = ({ times, chances }: Habit) =>
  times >= MOSTLY * chances;

/** Several different notes off to one side. */
export function generalLean(judged: readonly JudgedNote[]): Habit[] {
  return sideOf(judged, OFTEN)
    .filter(
      ({ side }) =>
        uniqBy(onSide(judged, side), ({ note }) => note.targetMidi % 12)
          .length >= HABIT_EVIDENCE,
    )
    .map(lean => ({ kind: 'lean', ...lean }));
}

/** When the open-string pitches all share a lean, the violin itself is out of tune. */
export function blamedOnTuning(
  lean: Habit,
  judged: readonly JudgedNote[],
): Habit {
  const open = judged.filter(({ note }) => openStringAt(note.targetMidi));
  const openPitches = Note.sortedUniqNames(
    open.map(({ note }) => note.spelling),
  );
  return openPitches.length > 1 &&
    open.every(({ verdict }) => verdict === lean.side)
    ? { ...lean, kind: 'tuning', openPitches }
    : lean;
}

/** A note that keeps falling to one side: in all its octaves, or else in one. */
export function noteHabits(judged: readonly JudgedNote[]): Habit[] {
  const habitOf = (spelling: Spelling, notes: JudgedNote[]) =>
    sideOf(notes, MOSTLY).map(found => ({
      kind: 'note' as const,
      spelling,
      ...found,
    }));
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
export function slides(
  judged: readonly JudgedNote[],
  { toleranceCents }: Take,
): Habit[] {
  const corrections = (side: Side) =>
    judged.flatMap(({ note: { landingCents, cents } }) =>
      landingCents !== null &&
      cents !== null &&
      verdictOf(landingCents, toleranceCents) === side
        ? landingCents - cents
        : [],
    );
  return evidence(
    side => clearly(side, corrections(side)),
    judged.length,
    OFTEN,
  ).map(found => ({ kind: 'slide', ...found }));
}

/** Compares each pitch with itself, so that a bad note is not blamed on the direction. */
export function descents(
  judged: readonly JudgedNote[],
  { notes }: Take,
): Habit[] {
  const way = ({ note }: JudgedNote) =>
    note.index && Math.sign(note.targetMidi - notes[note.index - 1].targetMidi);
  const byPitch = groupBy(judged, ({ note }) => note.targetMidi);
  const differences = Object.values(byPitch).flatMap(same => {
    const [down, up] = [-1, 1].map(sign =>
      same.filter(note => way(note) === sign),
    );
    return down.length > 0 && up.length > 0
      ? meanBy(down, ({ cents }) => cents) - meanBy(up, ({ cents }) => cents)
      : [];
  });
  return evidence(
    side => clearly(side, differences),
    differences.length,
    MOSTLY,
  ).map(found => ({ kind: 'descent', ...found }));
}
