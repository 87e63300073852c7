import type { Verdict } from '../practice/verdict';

export const darkPalette = {
  ground: '#000000',
  surface: '#1B1F20',
  ink: '#F4F7F7',
  muted: '#A3AEB0',
  outline: '#667274',
  rule: '#2C3335',
  accent: '#6FB7B9',
  accentWash: '#142122',
  inTune: '#4CD48A',
  band: '#4CD48A40',
  sharp: '#FF7A70',
  flat: '#F2B33D',
  flatText: '#F2B33D',
  scrim: '#000000B3',
};

export type Palette = typeof darkPalette;
export type ColorName = keyof Palette;

export const lightPalette: Palette = {
  ground: '#FFFFFF',
  surface: '#EDF2F2',
  ink: '#101415',
  muted: '#525E60',
  outline: '#7A8688',
  rule: '#D7DDDE',
  accent: '#22696C',
  accentWash: '#D7E4E5',
  inTune: '#0F7040',
  band: '#0F704038',
  sharp: '#B92A20',
  flat: '#BF7200',
  flatText: '#8A5700',
  scrim: '#10141580',
};

/** Amber that is bright enough to tell from red is too pale for small text on white. */
export function smallTextColor(verdict: Verdict): ColorName {
  return verdict === 'flat' ? 'flatText' : verdict;
}
