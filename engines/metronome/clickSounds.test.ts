import { range } from 'es-toolkit';
import { PitchDetector } from '../../pitch/PitchDetector';
import { FakeSpeaker } from '../../test/fakes/FakeSpeaker';
import { peakOf, rmsOf } from '../../test/measureSound';
import { seededDraw, silence } from '../../dev/signals';
import { NOTE_PEAK } from '../sound/levels';
import { clickSounds } from './clickSounds';

function clicksAt(sampleRate) {
  const { accent, beat, subdivision } = clickSounds(
    new FakeSpeaker(sampleRate),
  );
  return [accent, beat, subdivision].map(sound => sound.getChannelData(0));
}

/** A click at a drawn moment and level, followed by echoes that die away. */
function inRoom(click, sampleRate, echoCount, draw) {
  const heard = silence(0.3, { sampleRate });
  const start = draw(0, 0.02);
  const level = draw(0.02, 1);
  const echoes = range(echoCount)
    .map(() => draw(0.002, 0.2))
    .map(delay => [delay, draw(-0.3, 0.3) * Math.exp(-delay / 0.07)]);
  for (const [delay, gain] of [[0, 1], ...echoes]) {
    const first = Math.round((start + delay) * sampleRate);
    click.forEach((sample, frame) => {
      heard[first + frame] += level * gain * sample;
    });
  }
  return heard;
}

describe.each([44100, 48000])('at %d Hz', sampleRate => {
  const clicks = clicksAt(sampleRate);

  test.each([0, 100])(
    'our detector never reads a click with %d echoes as a note',
    echoCount => {
      const frames = [];
      const detector = new PitchDetector(frame => frames.push({ ...frame }));
      const draw = seededDraw();
      for (const click of range(30).flatMap(() => clicks)) {
        detector.push(inRoom(click, sampleRate, echoCount, draw), sampleRate);
      }

      expect(frames.some(({ level }) => level > 0.01)).toBe(true);
      expect(frames.filter(({ hz, twoStrings }) => hz || twoStrings)).toEqual(
        [],
      );
    },
  );

  test('the three differ in both strength and brightness', () => {
    const [accent, beat, subdivision] = clicks.map(click => ({
      energy: rmsOf(click) ** 2 * click.length,
      brightness:
        rmsOf(click.subarray(1).map((sample, frame) => sample - click[frame])) /
        rmsOf(click),
    }));

    expect(accent.energy).toBeGreaterThan(1.5 * beat.energy);
    expect(beat.energy).toBeGreaterThan(3 * subdivision.energy);
    expect(accent.brightness).toBeGreaterThan(1.25 * beat.brightness);
    expect(subdivision.brightness).toBeGreaterThan(1.25 * accent.brightness);
  });

  test('each leaves room for a note, and ends before the fastest next click', () => {
    for (const click of clicks) {
      expect(peakOf(click) + NOTE_PEAK).toBeLessThan(1);
      expect(click.length / sampleRate).toBeLessThan(60 / 300 / 4);
    }
  });
});
