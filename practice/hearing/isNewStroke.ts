import type { FrameLog } from './FrameLog';

/** How many frames are looked at on either side of a dip. */
export const STROKE_REACH = 24;

/** A change of bow is a dip in level. */
export function isNewStroke({ levels }: FrameLog, index: number): boolean {
  let before = 0;
  let after = 0;
  for (let away = 1; away <= STROKE_REACH; away++) {
    if (
      levels[index - away] < levels[index] ||
      levels[index + away] < levels[index]
    ) {
      return false;
    }
    before += levels[index - away];
    after += levels[index + away];
  }
  return Math.min(before, after) / STROKE_REACH > 2.5 * levels[index];
}
