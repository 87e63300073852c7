import { median } from 'es-toolkit';
import { spanOf } from './curves';

/** A steady moment stays within a few cents for 70 ms. */
const STEADY_FRAMES = 7;
const STEADY_CENTS = 5;
/** A note has settled once it stays near its centre for 100 ms. */
const SETTLED_FRAMES = 10;
const SETTLED_CENTS = 5;

interface Landing {
  frame: number;
  cents: number;
}

/** The first steady moment at a pitch that `counts`. The bow's attack and a slide into the note are not steady. */
export function findLanding(
  centreLine: readonly number[],
  counts: (cents: number) => boolean = () => true,
): Landing | null {
  for (let frame = 0; frame + STEADY_FRAMES <= centreLine.length; frame++) {
    const moment = centreLine.slice(frame, frame + STEADY_FRAMES);
    if (spanOf(moment) <= STEADY_CENTS) {
      const cents = median(moment);
      if (counts(cents)) {
        return { frame, cents };
      }
    }
  }
  return null;
}

/** How many frames pass after `from` before the line stays near `centre`, or stays there longest. */
export function framesToSettle(
  centreLine: readonly number[],
  from: number,
  centre: number,
): number {
  let longest = 0;
  let settled = from;
  let stay = 0;
  for (let i = from; i < centreLine.length && longest < SETTLED_FRAMES; i++) {
    stay = Math.abs(centreLine[i] - centre) <= SETTLED_CENTS ? stay + 1 : 0;
    if (stay > longest) {
      longest = stay;
      settled = i + 1 - stay;
    }
  }
  return settled - from;
}
