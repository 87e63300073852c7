import type { Settings } from '../practice/settings';

type Labels<Name extends 'sound' | 'theme' | 'smoothing' | 'temperament'> =
  Record<Settings[Name], string>;

export const SOUND_LABELS: Labels<'sound'> = {
  bowed: 'Bowed',
  pizz: 'Pizzicato',
  synth: 'Synth',
};
export const THEME_LABELS: Labels<'theme'> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};
export const SMOOTHING_LABELS: Labels<'smoothing'> = {
  low: 'Low',
  med: 'Medium',
  high: 'High',
};
export const TEMPERAMENT_LABELS: Labels<'temperament'> = {
  equal: 'Equal',
  just: 'Just',
  pythagorean: 'Pythagorean',
};
