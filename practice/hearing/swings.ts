import { median } from 'es-toolkit';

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
  widthCents: number;
  middleCents: number;
}

/** The pitch has turned once it has come back this far. */
const TURN_CENTS = 5;
/** Half a cycle at about 11 Hz and at about 3 Hz. */
const FEWEST_FRAMES = 4.5;
const MOST_FRAMES = 16;
/** A first or last swing this much wider than the rest is the attack or the release. */
const ODD_WIDTH = 1.6;

/** Each unbroken series of swings in a smoothed pitch curve. */
export function findWaves(curve: readonly number[]): Swing[][] {
  const turns = findTurns(curve);
  const waves: Swing[][] = [[]];
  for (let i = 1; i < turns.length; i++) {
    const from = turns[i - 1];
    const to = turns[i];
    if (to.at - from.at < FEWEST_FRAMES || to.at - from.at > MOST_FRAMES) {
      waves.push([]);
    } else {
      waves[waves.length - 1].push({
        from: from.at,
        to: to.at,
        widthCents: Math.abs(to.cents - from.cents),
        middleCents: (from.cents + to.cents) / 2,
      });
    }
  }
  return waves.filter(wave => wave.length > 0).map(withoutOddEnds);
}

function withoutOddEnds(wave: Swing[]): Swing[] {
  const widest = ODD_WIDTH * median(wave.map(swing => swing.widthCents));
  return wave.filter(
    (swing, i) => swing.widthCents < widest || (i > 0 && i < wave.length - 1),
  );
}

function findTurns(curve: readonly number[]): Turn[] {
  const turns: Turn[] = [];
  const setOff = curve.findIndex(cents => Math.abs(cents - curve[0]) > 1);
  let direction = Math.sign(curve[setOff] - curve[0]);
  let furthest = setOff;
  for (let i = setOff + 1; setOff > 0 && i < curve.length; i++) {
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
  const slope = (curve[index + 1] - curve[index - 1]) / 2;
  const bend = curve[index + 1] + curve[index - 1] - 2 * curve[index];
  const shift = -slope / bend;
  return { at: index + shift, cents: curve[index] + (slope * shift) / 2 };
}
