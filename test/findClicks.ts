// Jest's sandbox makes each look-up of a global slow.
const { abs, max } = Math;

const AUDIBLE = 0.001;
const SILENCE_BETWEEN_SECONDS = 0.004;

interface HeardClick {
  /** Of its first audible sample. */
  seconds: number;
  peak: number;
}

/** Every sound that follows a silence. It knows nothing of how clicks are made. */
export function findClicks(
  samples: Float32Array,
  sampleRate: number,
): HeardClick[] {
  const clicks: HeardClick[] = [];
  let lastAudible = -Infinity;
  for (let frame = 0; frame < samples.length; frame++) {
    const size = abs(samples[frame]);
    if (size > AUDIBLE) {
      if (frame - lastAudible > SILENCE_BETWEEN_SECONDS * sampleRate) {
        clicks.push({ seconds: frame / sampleRate, peak: 0 });
      }
      const click = clicks[clicks.length - 1];
      click.peak = max(click.peak, size);
      lastAudible = frame;
    }
  }
  return clicks;
}
