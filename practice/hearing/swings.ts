import { meanBy, median, range } from 'es-toolkit';
import { meanBetween, valueAt } from './curves';

/** A crest or a trough of the pitch. */
interface Turn {
  /** A fractional frame. */
  at: number;
  cents: number;
}

/** Half a cycle of vibrato, from one turn to the next. */
export interface Swing {
  from: number;
  to: number;
  lowCents: number;
  middleCents: number;
  widthCents: number;
}

/** The pitch has turned once it has come back this far. */
const TURN_CENTS = 5;
/** Half a cycle at about 11 Hz and at about 3 Hz. */
const FEWEST_FRAMES = 4.5;
const MOST_FRAMES = 16;
/** A first or last swing this much wider than the rest is the attack or the release. */
const ODD_WIDTH = 1.6;
const FEWEST_TRILL_SWINGS = 6;
const NARROWEST_TRILL_CENTS = 60;
/** Vibrato spends about 0.3 of its time in the middle half of its width. */
const TRILL_SHARE_IN_MIDDLE = 0.18;
/** Finer than frames, which may fall either side of the middle in every swing. */
const SWING_SAMPLES = range(25).map(sample => (sample + 0.5) / 25);

/** Each unbroken series of swings in a smoothed curve, clear of the `margin` that smoothing bends at each end. */
export function findWaves(curve: readonly number[], margin: number): Swing[][] {
  const turns = findTurns(curve).filter(
    ({ at }) => at > margin && at < curve.length - 1 - margin,
  );
  const waves: Swing[][] = [[]];
  for (let i = 1; i < turns.length; i++) {
    const frames = turns[i].at - turns[i - 1].at;
    if (frames < FEWEST_FRAMES || frames > MOST_FRAMES) {
      waves.push([]);
    } else {
      waves[waves.length - 1].push(swingBetween(turns[i - 1], turns[i], curve));
    }
  }
  return waves.filter(wave => wave.length > 0).map(withoutOddEnds);
}

/** Two fingers a narrow semitone apart swing like a wide vibrato, but jump across the middle. */
export function isTrill(
  wave: readonly Swing[],
  cents: readonly number[],
): boolean {
  const wide = wave.filter(swing => swing.widthCents >= NARROWEST_TRILL_CENTS);
  const shareInMiddle = ({ from, to, lowCents, widthCents }: Swing) =>
    meanBy(SWING_SAMPLES, part => {
      const height =
        (valueAt(cents, from + part * (to - from)) - lowCents) / widthCents;
      return height > 0.25 && height < 0.75 ? 1 : 0;
    });
  return (
    wide.length >= FEWEST_TRILL_SWINGS &&
    meanBy(wide, shareInMiddle) < TRILL_SHARE_IN_MIDDLE
  );
}

function swingBetween(from: Turn, to: Turn, curve: readonly number[]): Swing {
  const quarter = (to.at - from.at) / 4;
  return {
    from: from.at,
    to: to.at,
    lowCents: Math.min(from.cents, to.cents),
    middleCents: meanBetween(curve, from.at + quarter, to.at - quarter),
    widthCents: Math.abs(to.cents - from.cents),
  };
}

function withoutOddEnds(wave: Swing[]): Swing[] {
  const widest = ODD_WIDTH * median(wave.map(swing => swing.widthCents));
  return wave.filter(
    (swing, i) => swing.widthCents < widest || (i > 0 && i < wave.length - 1),
  );
}

function findTurns(curve: readonly number[]): Turn[] {
  // The first frame is no turn, since the way to it is unknown.
  const firstMove = curve.findIndex(cents => Math.abs(cents - curve[0]) > 1);
  if (firstMove < 0) {
    return [];
  }
  const turns: Turn[] = [];
  let direction = Math.sign(curve[firstMove] - curve[0]);
  let furthest = firstMove;
  for (let i = firstMove + 1; i < curve.length; i++) {
    const gain = direction * (curve[i] - curve[furthest]);
    if (gain > 0) {
      furthest = i;
    } else if (gain < -TURN_CENTS) {
      turns.push(turnNear(curve, furthest));
      direction = -direction;
      furthest = i;
    }
  }
  return turns;
}

/** The vertex of the parabola through three frames. */
function turnNear(curve: readonly number[], index: number): Turn {
  const rise = curve[index] - curve[index - 1];
  const fall = curve[index] - curve[index + 1];
  const shift = (rise - fall) / (2 * (rise + fall));
  return {
    at: index + shift,
    cents: curve[index] + ((rise - fall) * shift) / 4,
  };
}
