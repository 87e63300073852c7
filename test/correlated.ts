import { Correlator } from '../pitch/Correlator';
import { Decimator } from '../pitch/Decimator';
import { SAMPLE_RATE } from '../dev/signals';

/** The detector's first two stages after a signal, as input for the later ones. */
export function correlated(signal: Float32Array, sampleRate = SAMPLE_RATE) {
  const band = new Decimator(sampleRate);
  const correlator = new Correlator(band, 150);
  for (let start = 0; start < signal.length; ) {
    start += band.take(signal, start);
    if (band.hasBlock) {
      correlator.update();
    }
  }
  const peakAt = (hz: number, curve = correlator.lasting) => ({
    lag: band.rate / hz,
    height: Math.min(1, curve.at(band.rate / hz)),
  });
  return { band, correlator, peakAt };
}
