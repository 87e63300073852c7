import { mapValues } from 'es-toolkit';
import type { SoundBuffer, SoundContext } from '../../ports';
import type { ClickKind } from '../../practice/metronome/timeline';
import { CLICK_PEAK } from '../sound/levels';
import { monoBuffer } from '../sound/monoBuffer';

interface Knock {
  centreHz: number;
  decaySeconds: number;
  level: number;
}

const KNOCKS: Record<ClickKind, Knock> = {
  accent: { centreHz: 3000, decaySeconds: 0.006, level: 1 },
  beat: { centreHz: 1700, decaySeconds: 0.005, level: 0.8 },
  subdivision: { centreHz: 4500, decaySeconds: 0.0025, level: 0.5 },
};

/** Wide enough that the band has a colour and no pitch. */
const BANDWIDTH_OVER_CENTRE = 0.5;
/** Soft clipping: more loudness under the same peak. */
const DRIVE = 8;
const LENGTH_IN_DECAYS = 7;

/** Bursts of filtered noise, like sticks on wood, which no tuner takes for a note. */
export function clickSounds(
  context: SoundContext,
): Record<ClickKind, SoundBuffer> {
  return mapValues(KNOCKS, knock =>
    monoBuffer(context, samplesOf(knock, context.sampleRate)),
  );
}

function samplesOf(
  { centreHz, decaySeconds, level }: Knock,
  sampleRate: number,
): Float32Array {
  const decayFrames = decaySeconds * sampleRate;
  const burst = noiseBand(
    centreHz / sampleRate,
    Math.round(LENGTH_IN_DECAYS * decayFrames),
  ).map((sample, frame) => sample * Math.exp(-frame / decayFrames));
  const peak = burst.reduce((most, each) => Math.max(most, Math.abs(each)), 0);
  return burst.map(
    sample => CLICK_PEAK * level * Math.tanh((DRIVE * sample) / peak),
  );
}

/** The same noise on every run (Park and Miller's generator), through a two-pole resonator. */
function noiseBand(cyclesPerFrame: number, length: number): Float32Array {
  const radius = Math.exp(-Math.PI * cyclesPerFrame * BANDWIDTH_OVER_CENTRE);
  const feedback = 2 * radius * Math.cos(2 * Math.PI * cyclesPerFrame);
  let seed = 1;
  let last = 0;
  let beforeLast = 0;
  return new Float32Array(length).map(() => {
    seed = (seed * 48271) % 2147483647;
    const noise = seed % 2 === 0 ? -1 : 1;
    const sample = noise + feedback * last - radius * radius * beforeLast;
    beforeLast = last;
    last = sample;
    return sample;
  });
}
