import { kernelOf, weighAt } from './filters';

/** Reads the amplitude and phase of what lies near `frequency`, in cycles a frame. */
export function partialReader(frequency: number, reach: number) {
  const [cosine, sine] = [Math.cos, Math.sin].map(wave =>
    kernelOf(
      reach,
      offset => (2 / reach) * wave(-2 * Math.PI * frequency * offset),
    ),
  );
  return (samples: Float32Array, frame: number) => {
    const real = weighAt(samples, frame, cosine);
    const imaginary = weighAt(samples, frame, sine);
    return {
      amplitude: Math.hypot(real, imaginary),
      turns: Math.atan2(imaginary, real) / (2 * Math.PI),
    };
  };
}
