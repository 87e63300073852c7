import { round } from 'es-toolkit';
import { centsFrom, midiOfHz } from '../../music/frequency';
import { spellWithoutKey } from '../../music/spelling';
import { keylessHz } from '../../music/strings';
import type { ExerciseStep } from '../exercise/step';
import type { HeardNote } from '../hearing/heardNote';
import { nearerTargetHz } from '../run/nearerTargetHz';
import type { Settings } from '../settings';
import type { TakeNote } from './take';

/** Further from its target than this, a note is another note. */
export const WRONG_NOTE_CENTS = 50;

const NOT_JUDGED = {
  cents: null,
  landingCents: null,
  settleMs: null,
  vibratoCents: null,
  vibratoHz: null,
};

/** Adding zero turns -0 into 0. */
const toTenths = (figure: number) => round(figure, 1) + 0;
const roundHz = (hz: number) => round(hz, 2);

function placeInTake(step: ExerciseStep, index: number) {
  return {
    index,
    round: step.round,
    targetMidi: step.midi,
    spelling: step.spelling,
  };
}

/** Judges a note against the nearest one, as the needle does. */
export function tunerNote(
  heard: HeardNote,
  index: number,
  tuning: Pick<Settings, 'a4Hz' | 'pureFifths'>,
): TakeNote {
  const midi = Math.round(midiOfHz(heard.measuredHz, tuning.a4Hz));
  return exerciseNote(heard, index, {
    round: 1,
    midi,
    spelling: spellWithoutKey(midi),
    targetsHz: [keylessHz(midi, tuning)],
  });
}

/** Judges a note against the expected one. A wrong note keeps its true Hz and gets no cents. */
export function exerciseNote(
  heard: HeardNote,
  index: number,
  step: ExerciseStep,
): TakeNote {
  const targetHz = nearerTargetHz(step, heard.measuredHz);
  const cents = toTenths(centsFrom(targetHz, heard.measuredHz));
  const sounded = {
    ...placeInTake(step, index),
    targetHz: roundHz(targetHz),
    startMs: Math.round(heard.startMs),
    durationMs: Math.round(heard.durationMs),
    measuredHz: roundHz(heard.measuredHz),
    clarity: round(heard.clarity, 2),
  };
  if (Math.abs(cents) > WRONG_NOTE_CENTS) {
    return { ...sounded, ...NOT_JUDGED, outcome: 'wrong', contour: [] };
  }
  return {
    ...sounded,
    outcome: 'played',
    cents,
    landingCents: toTenths(centsFrom(targetHz, heard.landingHz)),
    settleMs: Math.round(heard.settleMs),
    vibratoCents: heard.vibrato && Math.round(heard.vibrato.widthCents),
    vibratoHz: heard.vibrato && toTenths(heard.vibrato.rateHz),
    contour: heard.contour.map(offset => toTenths(cents + offset)),
  };
}

/** An expected note that never sounded, and the time that was spent on it. */
export function unplayedNote(
  gap: { outcome: 'missed' | 'skipped'; startMs: number; durationMs: number },
  index: number,
  step: ExerciseStep,
): TakeNote {
  return {
    ...placeInTake(step, index),
    ...NOT_JUDGED,
    outcome: gap.outcome,
    targetHz: roundHz(step.targetsHz[0]),
    startMs: Math.round(gap.startMs),
    durationMs: Math.round(gap.durationMs),
    measuredHz: null,
    clarity: 0,
    contour: [],
  };
}
