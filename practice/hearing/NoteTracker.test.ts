import { range } from 'es-toolkit';
import fc from 'fast-check';
import { centsFrom, midiOfHz } from '../../music/frequency';
import type { PitchFrame } from '../../pitch/frame';
import {
  anyVibrato,
  between,
  expectWithin,
  fingered,
  hzOf,
  idealFrames,
  type Sound,
} from '../../test/playing';
import { vibrato } from '../../dev/signals';
import { NoteTracker, type HeardNote } from './NoteTracker';

function track(frames: PitchFrame[]) {
  const notes: HeardNote[] = [];
  const tracker = new NoteTracker(note => notes.push(note));
  const steady = frames.map(frame => {
    tracker.push(frame);
    return frames.length < 100 ? tracker.steadyHz() : null;
  });
  tracker.finish();
  const midis = notes.map(note => Math.round(midiOfHz(note.measuredHz, 440)));
  return { notes, midis, steady, quickNotes: tracker.quickNotes };
}

const play = (...sounds: Sound[]) => track(idealFrames(...sounds));

describe('where notes begin and end', () => {
  test('a note is held for 300 ms, and a shorter one is only counted', () => {
    const { notes, quickNotes } = play([440, 0.28], [null, 0.22], [440, 0.3]);
    expect(quickNotes).toBe(1);
    expect(notes).toHaveLength(1);
    expect(notes[0].startMs).toBeCloseTo(500);
    expect(notes[0].durationMs).toBeCloseTo(300);
  });

  test('vibrato never ends a note, even into the next name, and a slurred semitone does', () => {
    fc.assert(
      fc.property(anyVibrato, between(-45, 45), (wave, cents) => {
        const slur = [69, 70, 69].map(
          (midi): Sound => [fingered(hzOf(midi, cents), wave), 0.6],
        );
        expect(play(...slur).midis).toEqual([69, 70, 69]);
      }),
    );
  });

  test.each<[string, Sound]>([
    ['a dropout', [null, 0.1, 0.1]],
    ['a few wild frames', [1000, 0.04]],
    ['a slip of an octave', [880, 0.08]],
  ])('%s is bridged', (_, flaw) => {
    const { notes } = play([440, 0.5], flaw, [440, 0.5]);
    expect(notes).toHaveLength(1);
    expect(Math.max(...notes[0].contour.map(Math.abs))).toBeCloseTo(0);
  });

  test.each<[string, Sound]>([
    ['a dip in level', [440, 0.04, 0.02]],
    ['a short stop', [null, 0.05]],
    ['a silence', [null, 0.3]],
  ])('%s starts a new stroke on the same pitch', (_, change) => {
    expect(play([440, 0.5], change, [440, 0.5]).midis).toEqual([69, 69]);
  });

  test('level that pulses with the vibrato is no new stroke', () => {
    const frames = idealFrames([vibrato(440, 40, 5), 3]).map(frame => ({
      ...frame,
      level: 0.1 + 0.07 * Math.sin(2 * Math.PI * 5 * frame.time),
    }));
    expect(track(frames).midis).toEqual([69]);
  });

  test('a slide is no note, nor a string of quick ones', () => {
    fc.assert(
      fc.property(between(150, 2400), fc.constantFrom(1, -1), (speed, way) => {
        const heard = play([time => hzOf(80, way * speed * time), 1]);
        expect(heard.notes).toEqual([]);
        expect(heard.quickNotes).toBeLessThan(2);
      }),
    );
  });

  test('a pitch that only passes through a turn is no note', () => {
    expect(
      play([time => hzOf(69, 450 * Math.abs(time - 0.17)), 0.34]).notes,
    ).toEqual([]);
  });

  test("a neighbour's stray frames do not lengthen a note", () => {
    const { notes } = play(
      [hzOf(70), 0.02],
      [null, 0.1],
      [440, 0.5],
      [null, 0.1],
      [hzOf(68), 0.02],
    );
    expect(notes[0].durationMs).toBeCloseTo(500);
  });

  test('a shift joins two notes and adds none', () => {
    const shift: Sound = [time => hzOf(71, 2000 * time), 0.25];
    expect(play([hzOf(71), 0.5], shift, [hzOf(76), 0.5])).toMatchObject({
      midis: [71, 76],
      quickNotes: 0,
    });
  });

  test('every note of a quick scale is counted', () => {
    fc.assert(
      fc.property(between(0.09, 0.28), seconds => {
        const scale = [62, 64, 66, 67, 69, 71, 73, 74].map(
          (midi): Sound => [hzOf(midi), seconds],
        );
        expect(play(...scale)).toMatchObject({ notes: [], quickNotes: 8 });
      }),
    );
  });

  test('a scrape is not a quick note', () => {
    const scrape = idealFrames([440, 0.15]).map(frame => ({
      ...frame,
      clarity: 0.87,
    }));
    expect(track(scrape).quickNotes).toBe(0);
  });

  test('a narrow trill is its lower note, not a vibrato on the quarter-tone', () => {
    const trill = (time: number) =>
      hzOf(78, 40 - 40 * Math.tanh(4 * Math.sin(2 * Math.PI * 6 * time)));
    const { notes } = play([trill, 1]);
    expect(notes).toMatchObject([{ vibrato: null }]);
    expectWithin(centsFrom(hzOf(78), notes[0].measuredHz), 0, 1);
  });

  test('a vibrato in step with the frames is no trill', () => {
    fc.assert(
      fc.property(anyVibrato, fc.constantFrom(14, 16, 20), (wave, frames) => {
        const [note] = play([
          fingered(440, { ...wave, rateHz: 100 / frames }),
          1,
        ]).notes;
        expectWithin(centsFrom(440, note.measuredHz), 0, 1);
      }),
    );
  });

  test('a long note may drift', () => {
    expect(play([time => hzOf(69, 25 * time - 25), 2]).midis).toEqual([69]);
  });

  test('a sudden correction is one note, and a narrow semitone is two', () => {
    expect(play([hzOf(69, -45), 0.4], [440, 0.6]).midis).toEqual([69]);
    expect(play([hzOf(69, -56), 0.4], [440, 0.6]).midis).toEqual([68, 69]);
  });

  test('a string that still rings is played again', () => {
    const ringing = range(10).map((i): Sound => [440, 0.1, 0.1 / 1.5 ** i]);
    expect(play(...ringing, ...ringing).midis).toEqual([69, 69]);
  });

  test('a click over a note is no new stroke', () => {
    expect(play([440, 0.5], [null, 0.04, 0.5], [440, 0.5]).midis).toEqual([69]);
  });

  test('a faint sound after a note is no note, but soft playing is', () => {
    const then = (level: number, rest: number) =>
      play([440, 0.5], [null, rest], [hzOf(62), 0.5, level]).midis;
    expect(then(0.004, 0)).toEqual([69]);
    expect(then(0.01, 0)).toEqual([69, 62]);
    expect(then(0.004, 3)).toEqual([69, 62]);
  });

  test('pushing goes on after finish, and time counts from the first frame', () => {
    const starts: number[] = [];
    const tracker = new NoteTracker(note =>
      starts.push(Math.round(note.startMs)),
    );
    for (const from of [60, 61]) {
      idealFrames([440, 0.5]).forEach(frame =>
        tracker.push({ ...frame, time: from + frame.time }),
      );
      tracker.finish();
      tracker.finish();
    }
    expect(starts).toEqual([0, 1000]);
  });

  test('a drone longer than any take fills no more than the log', () => {
    expect(play([440, 200]).midis).toEqual([69, 69]);
  });

  test('any sound gives finite notes, in order', () => {
    const anySound = fc.tuple(
      fc.option(between(400, 480)),
      between(0.01, 0.5),
      between(0.001, 0.2),
    );
    fc.assert(
      fc.property(
        fc.array(anySound, { size: 'medium', maxLength: 20 }),
        sounds => {
          let end = 0;
          for (const { contour, vibrato: wave, ...note } of play(...sounds)
            .notes) {
            const figures = [
              ...contour,
              ...Object.values({ ...note, ...wave }),
            ];
            expect(figures.every(Number.isFinite)).toBe(true);
            expect(note.startMs).toBeGreaterThan(end - 1);
            end = note.startMs + note.durationMs;
          }
        },
      ),
    );
  });
});

describe('steadyHz', () => {
  test('first answers after 300 ms, with the centre', () => {
    fc.assert(
      fc.property(anyVibrato, wave => {
        const { steady } = play([fingered(440, wave), 0.5], [null, 0.2]);
        const first = steady.findIndex(Boolean);
        expectWithin(first, 32, 3);
        expectWithin(centsFrom(440, steady[first]!), 0, 3);
        expect(steady.at(-1)).toBeNull();
      }),
    );
  });

  test('takes neither a slide nor quick notes for an answer', () => {
    expect(play([time => hzOf(69, 200 * time), 0.9]).steady.some(Boolean)).toBe(
      false,
    );
    expect(play([hzOf(69), 0.27], [hzOf(70), 0.27]).steady.some(Boolean)).toBe(
      false,
    );
  });
});
