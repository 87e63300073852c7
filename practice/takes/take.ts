import type { Spelling } from '../../music/spelling';
import type { Temperament } from '../../music/temperament';
import type { ExerciseSetup } from '../exercise/setup';

/** Pitch numbers only. Every figure in cents is against `targetHz`. */
export interface TakeNote {
  /** From 0, through the whole take. */
  index: number;
  /** From 1. */
  round: number;
  outcome: 'played' | 'wrong' | 'missed' | 'skipped';
  /** The expected note in an exercise; the nearest one in a tuner take. */
  targetMidi: number;
  targetHz: number;
  spelling: Spelling;
  startMs: number;
  durationMs: number;
  /** The note's centre. Null when it was missed or skipped. */
  measuredHz: number | null;
  /** Within ±50. Null unless the outcome is `played`, as are the figures after `clarity`. */
  cents: number | null;
  clarity: number;
  /** Where the finger landed: the first steady moment. */
  landingCents: number | null;
  settleMs: number | null;
  /** Peak to peak. Null without vibrato. */
  vibratoCents: number | null;
  vibratoHz: number | null;
  /** Cents at even steps through the note; empty when there is none. */
  contour: number[];
}

/** A take keeps the settings it was judged by, so that later ones never rewrite it. */
export interface TakeHeader {
  id: string;
  createdAt: string;
  source: 'tuner' | 'exercise';
  setup: ExerciseSetup | null;
  a4Hz: number;
  toleranceCents: number;
  temperament: Temperament;
  status: 'complete' | 'partial';
  /** How many notes were too quick to judge. */
  quickNotes: number;
}

export interface Take extends TakeHeader {
  notes: TakeNote[];
}
