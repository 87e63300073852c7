import * as v from 'valibot';

/** The bounds of a number, shared by its schema and the control that sets it. */
export interface Limits {
  min: number;
  max: number;
  step: number;
}

// Stored fields. A damaged or out-of-range one falls back alone.

export const numberField = ({ min, max, step }: Limits, fallback: number) =>
  v.fallback(
    v.pipe(v.number(), v.minValue(min), v.maxValue(max), v.multipleOf(step)),
    fallback,
  );

export const choiceField = <const Options extends readonly (string | number)[]>(
  options: Options,
  fallback: Options[number],
) => v.fallback(v.picklist(options), fallback);

export const switchField = (fallback: boolean) =>
  v.fallback(v.boolean(), fallback);
