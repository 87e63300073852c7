import { range } from 'es-toolkit';
import fc from 'fast-check';
import { centsFrom, hzOfMidi, midiOfHz } from '../music/frequency';
import { between, detectedFrames } from '../test/playing';
import {
  bowed,
  buffersOf,
  harmonicTone,
  hum,
  join,
  mix,
  noise,
  SAMPLE_RATE,
  silence,
  vibrato,
} from '../dev/signals';
import type { PitchFrame } from './frame';
import { PitchDetector } from './PitchDetector';

function listening() {
  const frames: PitchFrame[] = [];
  const detector = new PitchDetector(frame => frames.push({ ...frame }));
  return { detector, frames };
}

function after(seconds: number, frames: PitchFrame[]): PitchFrame[] {
  const later = frames.filter(frame => frame.time > seconds);
  expect(later).not.toEqual([]);
  return later;
}

/** A blank frame is infinitely wrong. */
function worstCents(frames: PitchFrame[], hz: number): number {
  return Math.max(
    ...frames.map(frame => Math.abs(centsFrom(hz, frame.hz ?? 0))),
  );
}

const shown = (frames: PitchFrame[]) =>
  frames.filter(frame => frame.hz !== null);

describe('a note', () => {
  test.each([
    8000, 16_000, 22_050, 32_000, 44_100, 48_000, 88_200, 96_000, 192_000,
  ])(
    'is read within a cent across the range, at %d samples a second',
    sampleRate => {
      const topMidi = midiOfHz(Math.min(4600, 0.39 * sampleRate), 440);
      fc.assert(
        fc.property(between(50.4, topMidi), fc.nat(), (midi, seed) => {
          const hz = hzOfMidi(midi, 440);
          const { detector, frames } = listening();
          detector.push(bowed(hz, 0.08, { sampleRate, seed }), sampleRate);
          expect(worstCents(after(0.04, frames), hz)).toBeLessThan(1);
        }),
        { numRuns: 25 },
      );
    },
  );

  test.each([[[1]], [[1, 0.5]], [[1, 0.7, 0.5, 0.4, 0.3]]])(
    'of 196 Hz with its fundamental 25 dB under the partials %j is G3',
    partials => {
      const tone = harmonicTone(196, 0.3, [10 ** (-25 / 20), ...partials]);
      expect(worstCents(after(0.04, detectedFrames(tone)), 196)).toBeLessThan(
        0.5,
      );
    },
  );

  test('of 184.4 Hz is G3 at A=415', () => {
    const frames = after(0.04, detectedFrames(bowed(184.4, 0.2)));
    expect(worstCents(frames, hzOfMidi(55, 415))).toBeLessThan(5);
  });

  test.each([150, 440, 4600])('of %d Hz is read at −50 dBFS', hz => {
    const frames = detectedFrames(harmonicTone(hz, 0.2, [1], { dbfs: -50 }));
    expect(worstCents(after(0.04, frames), hz)).toBeLessThan(0.5);
  });

  test.each([330, 622, 740, 1320])(
    'of %d Hz replaces one of 660 Hz within 30 ms',
    hz => {
      const frames = detectedFrames(
        bowed(time => (time < 0.205 ? 660 : hz), 0.4),
      );
      expect(worstCents(after(0.225, frames), hz)).toBeLessThan(1);
    },
  );

  test.each([220, 880, 2640])(
    'of %d Hz is followed through a vibrato a semitone wide',
    hz => {
      const pitch = vibrato(hz, 100);
      for (const frame of after(0.05, detectedFrames(bowed(pitch, 0.5)))) {
        expect(worstCents([frame], pitch(frame.time - 0.01))).toBeLessThan(8);
      }
    },
  );

  test('is read 6 dB above a hiss that was there before it', () => {
    const frames = detectedFrames(
      mix(noise(1, { dbfs: -20 }), join(silence(0.5), bowed(587, 0.5))),
    );
    expect(worstCents(after(0.56, frames), 587)).toBeLessThan(15);
  });

  test('is not held over once it has stopped', () => {
    const frames = detectedFrames(
      mix(bowed(440, 0.2), noise(0.4, { dbfs: -50 })),
    );
    expect(shown(after(0.21, frames))).toEqual([]);
  });

  test('has its level and clarity, even below the level gate', () => {
    const frames = detectedFrames(harmonicTone(880, 0.2, [1], { dbfs: -72 }));
    for (const { hz, level, clarity } of after(0.05, frames)) {
      expect(hz).toBeNull();
      expect(20 * Math.log10(level)).toBeCloseTo(-72, 0);
      expect(clarity).toBeGreaterThan(0.99);
    }
  });
});

test.each([
  ['silence', () => silence(1)],
  ['a constant offset', () => silence(1).fill(0.2)],
  ['50 Hz hum', () => hum(50, 1)],
  ['60 Hz hum', () => hum(60, 1)],
  ["a transformer's buzz", () => harmonicTone(60, 1, [1, 0, 0.3])],
  ['noise', () => noise(1)],
  ['hum in noise', () => mix(hum(60, 1), noise(1, { dbfs: -45 }))],
  ['a note below the range', () => bowed(110, 1)],
  ['a whistle above the range', () => harmonicTone(5000, 1, [1])],
  ['a whine whose alias is in the range', () => harmonicTone(9000, 1, [1])],
])('%s is neither a note nor two strings', (_, sound) => {
  const frames = detectedFrames(sound());
  expect(frames).toHaveLength(100);
  expect(frames.filter(frame => frame.hz || frame.twoStrings)).toEqual([]);
});

test("the filters' ringing after a click in digital silence is no note", () => {
  const sampleRate = 16_000;
  // One sample over four blocks, so that each click falls at another point of its block.
  const click = new Float32Array(641).fill(0.5, 0, 1);
  const { detector, frames } = listening();
  range(160).forEach(() => detector.push(click, sampleRate));
  expect(shown(frames)).toEqual([]);
});

describe('two strings', () => {
  const together = (lowHz: number, highHz: number, highDbfs = -20) =>
    after(
      0.1,
      detectedFrames(
        mix(bowed(lowHz, 0.4), bowed(highHz, 0.4, { dbfs: highDbfs })),
      ),
    );

  test.each([
    ['open G and D at A=415', 184.4, 276.7],
    ['open D and A', 293.7, 440],
    ['open A and E', 440, 659.3],
    ['a fourth', 659.3, 880],
    ['a major third', 784, 981],
    ['a major sixth', 587.3, 980],
  ])('sounding %s are recognised, and give no note', (_, lowHz, highHz) => {
    for (const frame of together(lowHz, highHz)) {
      expect(frame).toMatchObject({ hz: null, twoStrings: true });
    }
  });

  test('give the stronger one when the other is only brushed', () => {
    expect(worstCents(together(440, 659.3, -36), 440)).toBeLessThan(2);
    expect(worstCents(together(440, 659.3, -4), 659.3)).toBeLessThan(2);
  });
});

describe('the stream', () => {
  test('gives the same frames however it is cut into buffers', () => {
    const signal = join(
      noise(0.03),
      bowed(330, 0.06),
      new Float32Array([NaN]),
      bowed(990, 0.05),
    );
    const whole = detectedFrames(signal);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 5000 }), size => {
        const { detector, frames } = listening();
        buffersOf(signal, size).forEach(buffer =>
          detector.push(buffer, SAMPLE_RATE),
        );
        expect(frames).toEqual(whole);
      }),
      { numRuns: 25 },
    );
  });

  test('keeps its pitch and its time when the sample rate changes', () => {
    const { detector, frames } = listening();
    for (const sampleRate of [48_000, 44_100, 48_000]) {
      detector.push(bowed(440, 0.2, { sampleRate }), sampleRate);
    }
    expect(shown(frames).length).toBeGreaterThan(54);
    expect(worstCents(shown(frames), 440)).toBeLessThan(1);
    expect(detector.time).toBeCloseTo(0.6, 9);
  });

  test.each([NaN, Infinity])('is spoilt by %d only where it stands', bad => {
    const signal = bowed(440, 0.4);
    signal[0.205 * SAMPLE_RATE] = bad;
    const frames = after(0.04, detectedFrames(signal));
    expect(frames.length - shown(frames).length).toBeLessThanOrEqual(2);
    expect(worstCents(shown(frames), 440)).toBeLessThan(2);
    expect(
      frames.every(({ level, clarity }) => Number.isFinite(level + clarity)),
    ).toBe(true);
  });

  test('forgets the sound on a reset, but not the time', () => {
    const { detector, frames } = listening();
    detector.push(bowed(440, 0.105), SAMPLE_RATE);
    detector.reset();
    detector.push(silence(0.01), SAMPLE_RATE);
    expect(after(0.105, frames)).toEqual([
      {
        time: expect.closeTo(0.115, 9),
        hz: null,
        clarity: 0,
        level: 0,
        twoStrings: false,
      },
    ]);
  });

  test('keeps every field within its bounds, whatever the samples', () => {
    const pattern = fc.float32Array({
      min: -1,
      max: 1,
      minLength: 1,
      maxLength: 400,
      size: 'max',
    });
    fc.assert(
      fc.property(pattern, samples => {
        const looped = silence(0.06).map((_, i) => samples[i % samples.length]);
        const strays = detectedFrames(join(looped, silence(0.03))).filter(
          ({ hz, clarity, level }) =>
            !(clarity >= 0 && clarity <= 1 && level >= 0) ||
            (hz !== null && !(hz > 145 && hz < 4700)),
        );
        expect(strays).toEqual([]);
      }),
    );
  });

  test.each([0, -48_000, 48, NaN, Infinity])(
    'refuses a sample rate of %d',
    sampleRate => {
      expect(() =>
        listening().detector.push(silence(0.01), sampleRate),
      ).toThrow(`at least 8000 Hz, not ${sampleRate}`);
    },
  );
});
