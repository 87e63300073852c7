const { ceil, cos, floor, max, min, PI, round, sin, sqrt } = Math;

const SINC_ZERO_CROSSINGS = 16;

const hann = (offset: number, reach: number) =>
  (1 + cos((PI * offset) / reach)) / 2;

/** An ideal low-pass filter. Frequencies here are in cycles a frame. */
const sinc = (offset: number, cutoff: number) =>
  offset === 0 ? 2 * cutoff : sin(2 * PI * cutoff * offset) / (PI * offset);

/** A shape under a Hann window, `reach` frames to either side. */
export function kernelOf(
  reach: number,
  shape: (offset: number) => number,
): Float64Array {
  return Float64Array.from(
    { length: 2 * reach + 1 },
    (_, tap) => shape(tap - reach) * hann(tap - reach, reach),
  );
}

export function weighAt(
  samples: Float32Array,
  centre: number,
  kernel: Float64Array,
): number {
  const first = centre - (kernel.length - 1) / 2;
  const end = min(first + kernel.length, samples.length);
  let sum = 0;
  for (let frame = max(first, 0); frame < end; frame++) {
    sum += samples[frame] * kernel[frame - first];
  }
  return sum;
}

export function bandPass(
  samples: Float32Array,
  low: number,
  high: number,
): Float32Array {
  const reach = round(SINC_ZERO_CROSSINGS / (2 * low));
  const band = kernelOf(
    reach,
    offset => sinc(offset, high) - sinc(offset, low),
  );
  return samples.map((_, frame) => weighAt(samples, frame, band));
}

/** The RMS level around each sample. */
export function envelopeOf(samples: Float32Array, reach: number): Float32Array {
  const average = kernelOf(reach, () => 1 / reach);
  const energies = samples.map(sample => sample * sample);
  return energies.map((_, frame) => sqrt(weighAt(energies, frame, average)));
}

/** Reads through the samples at a speed that may change along the way. */
export function resample(
  samples: Float32Array,
  speedAt: (position: number) => number,
): Float32Array {
  const output: number[] = [];
  let position = 0;
  while (position < samples.length) {
    const speed = speedAt(position);
    output.push(interpolate(samples, position, 0.47 / max(speed, 1)));
    position += speed;
  }
  return Float32Array.from(output);
}

function interpolate(samples: Float32Array, position: number, cutoff: number) {
  const reach = SINC_ZERO_CROSSINGS / (2 * cutoff);
  const last = min(floor(position + reach), samples.length - 1);
  let sum = 0;
  for (let frame = max(ceil(position - reach), 0); frame <= last; frame++) {
    const offset = frame - position;
    sum += samples[frame] * sinc(offset, cutoff) * hann(offset, reach);
  }
  return sum;
}

export function fade(
  samples: Float32Array,
  inFrames: number,
  outFrames: number,
): Float32Array {
  const last = samples.length - 1;
  return samples.map(
    (sample, frame) =>
      sample * min(1, frame / inFrames, (last - frame) / outFrames),
  );
}
