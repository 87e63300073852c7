import { range } from 'es-toolkit';
import type { PitchShape } from './pitchShape';
import type { Stretch } from './stretch';

/** A note is a pitch that is held for 300 ms, to the nearest frame. */
export const HELD_SECONDS = 0.295;
/** A sound 24 dB softer than the note before it is a ringing string or the next room. */
export const BACKGROUND_SHARE = 1 / 16;
/** Further from the centre than this, the pitch is still on its way. */
const HELD_CENTS = 40;
/** Anything shorter or rougher is a scrape or the way to a note. */
const QUICKEST_SECONDS = 0.075;
const ROUGHEST_CLARITY = 0.9;
/** A pitch that moves less far or less fast than this only drifts. */
const SLIDE_CENTS = 40;
const SLIDE_CENTS_PER_FRAME = 0.5;
const RESTING_CENTS_PER_FRAME = 4;
const ENOUGH_RESTING_FRAMES = 18;

export function kindOfSound(
  { cents, seconds, clarity, heardShare }: Stretch,
  { centre, centreLine }: PitchShape,
): 'held' | 'quick' | 'noNote' {
  const heardSeconds = heardShare * seconds;
  const held = centreLine.filter(
    pitch => Math.abs(pitch - centre) <= HELD_CENTS,
  );
  if ((heardSeconds * held.length) / centreLine.length < HELD_SECONDS) {
    const isScrape =
      heardSeconds < QUICKEST_SECONDS || clarity < ROUGHEST_CLARITY;
    return isScrape || isSlide(cents) ? 'noNote' : 'quick';
  }
  return isSlide(centreLine) || isRestless(centreLine) ? 'noNote' : 'held';
}

/** A voice or a creak may stay near one pitch, but never rests on it. */
function isRestless(centreLine: readonly number[]): boolean {
  const resting = centreLine.filter(
    (pitch, i) =>
      i > 0 && Math.abs(pitch - centreLine[i - 1]) <= RESTING_CENTS_PER_FRAME,
  );
  return (
    resting.length < Math.min(centreLine.length / 2, ENOUGH_RESTING_FRAMES)
  );
}

/** A slide keeps moving one way, from each quarter of its length to the next. */
function isSlide(curve: readonly number[]): boolean {
  const pitches = range(4).map(
    quarter => curve[Math.floor(((quarter + 0.5) * curve.length) / 4)],
  );
  const direction = Math.sign(pitches[3] - pitches[0]);
  const least = Math.max(SLIDE_CENTS, SLIDE_CENTS_PER_FRAME * curve.length) / 4;
  return range(3).every(i => direction * (pitches[i + 1] - pitches[i]) > least);
}
