import { BEATS_PER_BAR } from './beatOfEachStep';

/** What a run in tempo says in place of "play": a wait for the bow, the count-in, or a rest counted down. */
export type Cue =
  | { kind: 'ready' }
  | { kind: 'countIn' | 'rest'; count: number };

/** `beat` counts from the first note's, so the count-in's are negative. */
export function cueAt(beat: number, noteBeats: readonly number[]): Cue | null {
  if (beat < 0) {
    return { kind: 'countIn', count: BEATS_PER_BAR + beat + 1 };
  }
  const next = noteBeats.find(noteBeat => noteBeat >= beat) ?? beat;
  return next > beat ? { kind: 'rest', count: next - beat } : null;
}
