import { range, sumBy } from 'es-toolkit';
import { resample } from './filters';
import { partialReader } from './partialReader';

const CURVE_STEP_FRAMES = 96;
/** Short beside a vibrato's cycle, and long enough to part the partials of G3. */
const WINDOW_REACH_FRAMES = 640;
const PARTIALS = range(1, 7);
const SEMITONE = 0.06;
const PASSES = 2;

/**
 * Holds a note at `pitch`, in cycles a frame, by reading it slower where it is
 * sharp and faster where it is flat. Each pass removes what the last one left.
 */
export function flattenPitch(samples: Float32Array, pitch: number) {
  return range(PASSES).reduce(note => {
    const curve = sharpnessCurve(note, pitch);
    return resample(
      note,
      position => 1 / curve[Math.round(position / CURVE_STEP_FRAMES)],
    );
  }, samples);
}

/** The note's frequency over `pitch`, from how far its partials turn in one frame. */
function sharpnessCurve(note: Float32Array, pitch: number): number[] {
  const partials = PARTIALS.map(partial => ({
    expected: partial * pitch,
    read: partialReader(partial * pitch, WINDOW_REACH_FRAMES),
  }));
  const frames = range(0, note.length + CURVE_STEP_FRAMES, CURVE_STEP_FRAMES);
  return frames.map(frame => {
    const votes = partials
      .map(({ expected, read }) => {
        const { amplitude, turns } = read(note, frame);
        const turned = (read(note, frame + 1).turns - turns + 1) % 1;
        return {
          ratio: turned / expected,
          weight: (amplitude * expected) ** 2,
        };
      })
      .filter(({ ratio }) => Math.abs(ratio - 1) < SEMITONE);
    const total = sumBy(votes, ({ weight }) => weight);
    return total > 0
      ? sumBy(votes, ({ weight, ratio }) => weight * ratio) / total
      : 1;
  });
}
