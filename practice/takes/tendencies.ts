import dayjs from 'dayjs';
import { groupBy, range, sumBy } from 'es-toolkit';
import { HABIT_EVIDENCE } from './habits';
import type { TakeSummary } from './summary';

export const TENDENCY_DAYS = 30;
const PERIOD_DAYS = 6;

export interface Lean {
  count: number;
  /** Signed mean. Null with too little evidence, which is not the same as zero. */
  cents: number | null;
}

export interface Tendency extends Lean {
  /** Semitones above C. */
  chroma: number;
  byOctave: (Lean & { midi: number })[];
  /** Oldest first. */
  overTime: (Lean & { from: string })[];
}

/** The start of the first of the days that count, today being the last. */
export function tendenciesSince(now: Date): string {
  return dayjs(now)
    .startOf('day')
    .subtract(TENDENCY_DAYS - 1, 'day')
    .toISOString();
}

function leanOf(totals: readonly { count: number; centsSum: number }[]): Lean {
  const count = sumBy(totals, total => total.count);
  const centsSum = sumBy(totals, total => total.centsSum);
  return { count, cents: count < HABIT_EVIDENCE ? null : centsSum / count };
}

/** One for each of the twelve notes, from C. */
export function tendenciesOf(
  takes: readonly TakeSummary[],
  now: Date,
): Tendency[] {
  const since = tendenciesSince(now);
  const periods = range(0, TENDENCY_DAYS, PERIOD_DAYS).map(days =>
    dayjs(since).add(days, 'day').toISOString(),
  );
  const totals = takes
    .filter(({ createdAt }) => createdAt >= since)
    .flatMap(({ createdAt, pitchTotals }) => {
      const period = periods.filter(from => from <= createdAt).at(-1);
      return pitchTotals.map(([midi, count, centsSum]) => ({
        midi,
        count,
        centsSum,
        period,
      }));
    });
  const byChroma = groupBy(totals, ({ midi }) => midi % 12);
  return range(12).map(chroma => {
    const own = byChroma[chroma] ?? [];
    return {
      chroma,
      ...leanOf(own),
      byOctave: Object.values(groupBy(own, ({ midi }) => midi)).map(same => ({
        midi: same[0].midi,
        ...leanOf(same),
      })),
      overTime: periods.map(from => ({
        from,
        ...leanOf(own.filter(({ period }) => period === from)),
      })),
    };
  });
}
