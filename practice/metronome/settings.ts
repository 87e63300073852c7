import { range } from 'es-toolkit';
import * as v from 'valibot';
import { choiceField, numberField, switchField, type Limits } from '../fields';

export const BPM_LIMITS: Limits = { min: 20, max: 300, step: 1 };
export const BEAT_LIMITS: Limits = { min: 1, max: 12, step: 1 };
export const TRAINER_STEP_LIMITS: Limits = { min: 1, max: 50, step: 1 };
export const BAR_COUNT_LIMITS: Limits = { min: 1, max: 32, step: 1 };

/** In the order that tapping a beat goes through them. */
export const ACCENTS = ['accent', 'normal', 'mute'] as const;
export const SUBDIVISIONS = [1, 2, 3, 4] as const;

/** One for each beat of the longest bar, so a shorter bar forgets none. */
function accentsOf(stored: unknown[]) {
  return range(BEAT_LIMITS.max).map(beat =>
    v.parse(
      choiceField(ACCENTS, beat === 0 ? 'accent' : 'normal'),
      stored[beat],
    ),
  );
}

function groupField<const Fields extends v.ObjectEntries>(fields: Fields) {
  const group = v.object(fields);
  return v.fallback(group, () => v.parse(group, {}));
}

export const MetronomeSchema = v.object({
  bpm: numberField(BPM_LIMITS, 80),
  beatsPerBar: numberField(BEAT_LIMITS, 4),
  accents: v.fallback(
    v.pipe(v.array(v.unknown()), v.transform(accentsOf)),
    () => accentsOf([]),
  ),
  subdivision: choiceField(SUBDIVISIONS, 1),
  trainer: groupField({
    enabled: switchField(false),
    startBpm: numberField(BPM_LIMITS, 60),
    endBpm: numberField(BPM_LIMITS, 100),
    step: numberField(TRAINER_STEP_LIMITS, 5),
    barsPerStep: numberField(BAR_COUNT_LIMITS, 4),
  }),
  quiet: groupField({
    enabled: switchField(false),
    playBars: numberField(BAR_COUNT_LIMITS, 2),
    silentBars: numberField(BAR_COUNT_LIMITS, 2),
  }),
});

export type MetronomeSettings = v.InferOutput<typeof MetronomeSchema>;
export type Accent = (typeof ACCENTS)[number];

export const DEFAULT_METRONOME: MetronomeSettings = v.parse(
  MetronomeSchema,
  {},
);
