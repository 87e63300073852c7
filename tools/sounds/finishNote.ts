import { NOTE_PEAK, NOTE_RMS } from '../../engines/sound/levels';
import { loudnessOf, peakOf } from '../../test/measureSound';
import { alignPartials } from './alignPartials';
import { bandPass, envelopeOf, fade, resample } from './filters';
import { flattenPitch } from './flattenPitch';

/** The rate of most phones, which then have nothing to convert. */
export const SAMPLE_RATE = 48_000;

export interface Recording {
  samples: Float32Array;
  sampleRate: number;
  /** The note that was meant. */
  hz: number;
}

interface Finish {
  seconds: number;
  attackSeconds: number;
  /** 0 leaves the level as played, 1 holds it still. The first that fits under the peak is taken. */
  levellings: number[];
  loudness: number;
}

export const FINISHES = {
  // With its pitch held still, a vibrato would be left over as a throb.
  bowed: {
    seconds: 2.3,
    attackSeconds: 0.03,
    levellings: [0.9],
    loudness: NOTE_RMS,
  },
  // A little levelling lets a pluck ring long enough to be named.
  pizz: {
    seconds: 0.9,
    attackSeconds: 0.003,
    levellings: [0.5, 0.7, 0.9],
    loudness: 0.75 * NOTE_RMS,
  },
} satisfies Record<string, Finish>;

/** Below the note there is only the thump of the body and the hall's rumble. */
const LOWEST_OVER_PITCH = 0.75;
/** Retuning interpolates linearly, which would turn higher partials into whistles. */
const HIGHEST_HZ = 10_000;
/** Below this share of its loudest, a note is in its attack or has died away. */
const LEVELLED_SHARE = 0.25;
const LEVEL_REACH_SECONDS = 0.02;
const ONSET_SHARE = 0.2;
const BEFORE_ONSET_SECONDS = 0.003;
const FADE_OUT_SECONDS = 0.15;
/** For what is trimmed before the onset, and lost in flattening. */
const SPARE_SECONDS = 0.2;

const framesIn = (seconds: number) => Math.round(seconds * SAMPLE_RATE);

/** A recording made into a note at `hz` that starts at once, holds its pitch and matches the rest in level. */
export function finishNote(
  recording: Recording,
  hz: number,
  { seconds, attackSeconds, levellings, loudness }: Finish,
): Float32Array {
  const pitch = hz / SAMPLE_RATE;
  const speed = (pitch * recording.sampleRate) / recording.hz;
  const excerpt = recording.samples.subarray(
    0,
    framesIn(seconds + SPARE_SECONDS) * speed,
  );
  const transposed = bandPass(
    resample(excerpt, () => speed),
    LOWEST_OVER_PITCH * pitch,
    HIGHEST_HZ / SAMPLE_RATE,
  );
  const tuned = alignPartials(
    fromOnset(flattenPitch(transposed, pitch)),
    pitch,
  );
  const envelope = envelopeOf(tuned, framesIn(LEVEL_REACH_SECONDS / speed));
  const versions = levellings
    .map(levelling =>
      fade(
        level(tuned, envelope, levelling).subarray(0, framesIn(seconds)),
        framesIn(attackSeconds),
        framesIn(FADE_OUT_SECONDS),
      ),
    )
    .map(note => scale(note, loudness / loudnessOf(note, SAMPLE_RATE)));
  const firmest = versions[versions.length - 1];
  return (
    versions.find(note => peakOf(note) <= NOTE_PEAK) ??
    scale(firmest, NOTE_PEAK / peakOf(firmest))
  );
}

function scale(samples: Float32Array, gain: number): Float32Array {
  return samples.map(sample => sample * gain);
}

function fromOnset(samples: Float32Array): Float32Array {
  const threshold = ONSET_SHARE * peakOf(samples);
  const onset = samples.findIndex(sample => Math.abs(sample) > threshold);
  return samples.subarray(Math.max(0, onset - framesIn(BEFORE_ONSET_SECONDS)));
}

function level(
  samples: Float32Array,
  envelope: Float32Array,
  levelling: number,
): Float32Array {
  const floor = LEVELLED_SHARE * peakOf(envelope);
  return samples.map(
    (sample, frame) => sample / Math.max(envelope[frame], floor) ** levelling,
  );
}
