import { range } from 'es-toolkit';
import { kernelOf } from './filters';
import { partialReader } from './partialReader';

const HIGHEST_PARTIAL = 0.22;
const WINDOW_REACH_PERIODS = 3;
/** Any shorter, and the noise of the bow would be taken for part of a high note. */
const LEAST_REACH_FRAMES = 96;

const wave = (turns: number) => Math.cos(2 * Math.PI * turns);

/**
 * Moves each partial onto its exact multiple of `pitch`, keeping its recorded
 * loudness from moment to moment and the noise around it. Flattening cannot do
 * this: the hall's echo of a vibrato, or a second player, pulls each its own way.
 */
export function alignPartials(samples: Float32Array, pitch: number) {
  const reach = Math.round(
    Math.max(WINDOW_REACH_PERIODS / pitch, LEAST_REACH_FRAMES),
  );
  const step = Math.round(reach / 4);
  const blend = kernelOf(step, () => 1);
  const aligned = samples.slice();

  for (const partial of range(1, HIGHEST_PARTIAL / pitch)) {
    const frequency = partial * pitch;
    const read = partialReader(frequency, reach);
    // In step with the recording at its attack, which is then left as it was.
    const firstTurns = read(samples, step).turns - frequency * step;
    for (const centre of range(0, samples.length - step, step)) {
      const { amplitude, turns } = read(samples, centre);
      for (let offset = -Math.min(step, centre); offset < step; offset++) {
        const wanted = wave(firstTurns + frequency * (centre + offset));
        const recorded = wave(turns + frequency * offset);
        aligned[centre + offset] +=
          blend[step + offset] * amplitude * (wanted - recorded);
      }
    }
  }
  return aligned;
}
