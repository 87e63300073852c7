import { median } from 'es-toolkit';
import { shiftByCents } from '../../music/frequency';
import { contourOf } from './contourOf';
import type { HeardNote } from './heardNote';
import type { PitchShape } from './separateVibrato';
import { findLanding, framesToSettle } from './steadiness';
import { BASE_HZ, frameSecondsOf, type Stretch } from './stretch';

/** Where a note came to rest, and how it got there. */
export interface Course {
  centre: number;
  landing: number;
  settleFrames: number;
}

/** `origin` is the time that `startMs` counts from. */
export function describeNote(
  stretch: Stretch,
  { centreLine, vibrato }: PitchShape,
  origin: number,
  { centre, landing, settleFrames }: Course = courseOf(centreLine),
): HeardNote {
  return {
    startMs: 1000 * (stretch.start - origin),
    durationMs: 1000 * stretch.seconds,
    measuredHz: shiftByCents(BASE_HZ, centre),
    clarity: stretch.clarity,
    landingHz: shiftByCents(BASE_HZ, landing),
    settleMs: 1000 * settleFrames * frameSecondsOf(stretch),
    vibrato,
    contour: contourOf(stretch, centreLine, centre),
  };
}

function courseOf(centreLine: readonly number[]): Course {
  const centre = median(centreLine);
  const landing = findLanding(centreLine) ?? { frame: 0, cents: centre };
  return {
    centre,
    landing: landing.cents,
    settleFrames: framesToSettle(centreLine, landing.frame, centre),
  };
}
