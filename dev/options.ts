import * as v from 'valibot';
import { STORE_BEHAVIOURS } from './StandInStore';

export const PLANS = ['free', 'pro'] as const;
export const TONE_HZ = { min: 20, max: 8000 };

const numberFrom = (min: number, max: number) =>
  v.optional(
    v.pipe(v.string(), v.toNumber(), v.minValue(min), v.maxValue(max)),
  );

const OptionsSchema = v.object({
  plan: v.optional(v.picklist(PLANS)),
  store: v.optional(v.picklist(STORE_BEHAVIOURS), 'ok'),
  takes: numberFrom(0, 20_000),
  tone: numberFrom(TONE_HZ.min, TONE_HZ.max),
  text: numberFrom(80, 300),
});

export type Options = v.InferOutput<typeof OptionsSchema>;

export function readOptions(query: string): Options {
  const parsed = v.safeParse(
    OptionsSchema,
    Object.fromEntries(new URLSearchParams(query)),
  );
  if (!parsed.success) {
    throw new Error(
      `The address has a bad option.\n${v.summarize(parsed.issues)}`,
    );
  }
  return parsed.output;
}
