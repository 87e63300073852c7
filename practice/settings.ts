import * as v from 'valibot';
import { TEMPERAMENTS } from '../music/temperament';
import { choiceField, numberField, switchField, type Limits } from './fields';

export const A4_LIMITS: Limits = { min: 415, max: 466, step: 0.5 };
export const TOLERANCE_LIMITS: Limits = { min: 1, max: 15, step: 1 };

export const SettingsSchema = v.object({
  a4Hz: numberField(A4_LIMITS, 440),
  toleranceCents: numberField(TOLERANCE_LIMITS, 5),
  temperament: choiceField(TEMPERAMENTS, 'equal'),
  smoothing: choiceField(['low', 'med', 'high'], 'med'),
  sound: choiceField(['bowed', 'pizz', 'synth'], 'bowed'),
  theme: choiceField(['system', 'light', 'dark'], 'system'),
  pureFifths: switchField(false),
  hideNeedle: switchField(false),
  micPromptShown: switchField(false),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;
export type Smoothing = Settings['smoothing'];
export type Sound = Settings['sound'];

export const DEFAULT_SETTINGS: Settings = v.parse(SettingsSchema, {});
