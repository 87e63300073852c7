export const TEMPERAMENTS = ['equal', 'just', 'pythagorean'] as const;
export type Temperament = (typeof TEMPERAMENTS)[number];
