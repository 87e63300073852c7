import fc from 'fast-check';
import { centsFrom } from '../../music/frequency';
import type { PitchFrame } from '../../pitch/frame';
import {
  anyVibrato,
  between,
  detectedFrames,
  expectWithin,
  fingered,
  hzOf,
  idealFrames,
} from '../../test/playing';
import { bowed, vibrato } from '../../dev/signals';
import { NoteTracker, type HeardNote } from './NoteTracker';

function notesIn(frames: PitchFrame[]): HeardNote[] {
  const notes: HeardNote[] = [];
  const tracker = new NoteTracker(note => notes.push(note));
  frames.forEach(frame => tracker.push(frame));
  tracker.finish();
  return notes;
}

describe('the figures of a note, through the detector', () => {
  test('centre, landing and vibrato', () => {
    fc.assert(
      fc.property(
        between(55, 96),
        between(-30, 30),
        anyVibrato,
        (midi, landingCents, wave) => {
          const hz = hzOf(midi);
          const notes = notesIn(
            detectedFrames(
              bowed(
                fingered(hz, { landingCents, waitSeconds: 0.15, ...wave }),
                1.3,
              ),
            ),
          );
          expect(notes).toHaveLength(1);
          expectWithin(centsFrom(hz, notes[0].measuredHz), 0, 1);
          expectWithin(centsFrom(hz, notes[0].landingHz), landingCents, 3);
          expectWithin(
            notes[0].vibrato?.widthCents,
            wave.widthCents,
            wave.widthCents / 10,
          );
          expectWithin(notes[0].vibrato?.rateHz, wave.rateHz, 0.3);
        },
      ),
      { numRuns: 12, endOnFailure: true },
    );
  });

  test('a plain note that lands flat has no vibrato, and settles when corrected', () => {
    const pitch = fingered(440, { landingCents: -25, waitSeconds: 0.12 });
    const [note] = notesIn(detectedFrames(bowed(pitch, 1)));
    expectWithin(centsFrom(440, note.landingHz), -25, 1);
    expectWithin(note.settleMs, 240, 30);
    expect(note.vibrato).toBeNull();
  });

  test('the scoop of the attack is not the landing', () => {
    const [note] = notesIn(
      detectedFrames(
        bowed(time => hzOf(69, -50 * Math.exp(-time / 0.02)), 0.6),
      ),
    );
    expectWithin(centsFrom(440, note.landingHz), 0, 3);
    expect(note.settleMs).toBe(0);
  });
});

describe('the contour', () => {
  test('draws the wave of an ordinary note', () => {
    const { contour } = notesIn(idealFrames([vibrato(440, 60, 7), 2]))[0];
    contour.forEach((cents, point) => {
      const time = (1.99 * point) / (contour.length - 1);
      expectWithin(cents, 30 * Math.sin(2 * Math.PI * 7 * time), 1.5);
    });
    expect(contour.length / 14).toBeGreaterThan(7);
  });

  test.each([5, 23, 100])(
    'of a %i s note is its centre line, with no false wave',
    seconds => {
      const { contour } = notesIn(
        idealFrames([vibrato(440, 60, 7), seconds]),
      )[0];
      expect(contour).toHaveLength(160);
      expect(Math.max(...contour.map(Math.abs))).toBeLessThan(1);
    },
  );
});
