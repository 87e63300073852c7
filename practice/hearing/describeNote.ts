import { shiftByCents } from '../../music/frequency';
import { contourOf } from './contourOf';
import type { HeardNote } from './heardNote';
import type { PitchShape } from './pitchShape';
import { findLanding, framesToSettle } from './steadiness';
import { BASE_HZ, frameSecondsOf, type Stretch } from './stretch';

/** How a note reached its centre. */
interface Approach {
  landing: number;
  settleFrames: number;
}

/** `origin` is the time that `startMs` counts from. */
export function describeNote(
  stretch: Stretch,
  shape: PitchShape,
  origin: number,
  { landing, settleFrames }: Approach = approachOf(shape),
): HeardNote {
  return {
    startMs: 1000 * (stretch.start - origin),
    durationMs: 1000 * stretch.seconds,
    measuredHz: shiftByCents(BASE_HZ, shape.centre),
    clarity: stretch.clarity,
    landingHz: shiftByCents(BASE_HZ, landing),
    settleMs: 1000 * settleFrames * frameSecondsOf(stretch),
    vibrato: shape.vibrato,
    contour: contourOf(stretch, shape),
  };
}

function approachOf({ centre, centreLine }: PitchShape): Approach {
  const { frame, cents } = findLanding(centreLine) ?? {
    frame: 0,
    cents: centre,
  };
  return {
    landing: cents,
    settleFrames: framesToSettle(centreLine, frame, centre),
  };
}
