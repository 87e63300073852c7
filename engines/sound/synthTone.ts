import { clamp, range, sumBy } from 'es-toolkit';
import type { SoundContext } from '../../ports';
import { NOTE_RMS } from './levels';
import { monoBuffer } from './monoBuffer';
import type { Tone } from './Voice';

/** A phone's speaker has no G3 of its own: the ear hears it from these. */
const HARMONIC_LEVELS = [1, 0.7, 0.55, 0.4, 0.28, 0.18, 0.11, 0.06];
const HIGHEST_HARMONIC_HZ = 7500;
const PHONE_RATE_LIMIT = 4;

/**
 * A single period, looped: a few hundred samples however long it sounds. It is
 * drawn as finely as the playback rate allows, which keeps interpolation clean.
 */
export function synthTone(context: SoundContext, hz: number): Tone {
  const periodFrames = context.sampleRate / hz;
  // A phone takes the loop's end through seconds, which costs some other lengths a frame.
  const length = 2 ** Math.floor(Math.log2(PHONE_RATE_LIMIT * periodFrames));
  const harmonics = range(
    clamp(Math.floor(HIGHEST_HARMONIC_HZ / hz), 1, HARMONIC_LEVELS.length),
  );
  const rms = Math.sqrt(sumBy(harmonics, n => HARMONIC_LEVELS[n] ** 2 / 2));
  const period = range(length).map(frame => {
    const phase = (2 * Math.PI * frame) / length;
    const sample = sumBy(
      harmonics,
      n => HARMONIC_LEVELS[n] * Math.sin((n + 1) * phase),
    );
    return (sample * NOTE_RMS) / rms;
  });
  return {
    buffer: monoBuffer(context, period),
    rate: length / periodFrames,
    loop: true,
  };
}
