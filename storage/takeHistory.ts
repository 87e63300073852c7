import type { TakeSummary } from '../practice/takes/summary';
import {
  tendenciesOf,
  tendenciesSince,
  type Tendency,
} from '../practice/takes/tendencies';
import type { TakeLibrary } from './TakeLibrary';

export const PAGE_SIZE = 30;

export interface TakeHistory {
  /** The newest ones. */
  takes: TakeSummary[];
  total: number;
  tendencies: Tendency[];
  /** False when only the takes that are still in memory could be had. */
  readable: boolean;
}

interface View {
  limit: number;
  /** The player may see no further than the limit, and neither may the tendencies. */
  capped: boolean;
}

/** What the Takes list opens with. Its cost does not grow with the history. */
export async function readHistory(
  library: TakeLibrary,
  { limit, capped }: View,
  now = new Date(),
): Promise<TakeHistory> {
  try {
    const [takes, total, recent] = await Promise.all([
      library.page(limit),
      library.count(),
      capped ? null : library.since(tendenciesSince(now)),
    ]);
    return {
      takes,
      total,
      tendencies: tendenciesOf(recent ?? takes, now),
      readable: true,
    };
  } catch {
    const takes = library.unsaved().slice(0, limit);
    return {
      takes,
      total: takes.length,
      tendencies: tendenciesOf(takes, now),
      readable: false,
    };
  }
}
