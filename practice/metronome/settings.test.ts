import fc from 'fast-check';
import * as v from 'valibot';
import { DEFAULT_METRONOME, MetronomeSchema } from './settings';

const read = stored => v.parse(MetronomeSchema, stored);

test('a fresh metronome accents the first of four beats', () => {
  expect(DEFAULT_METRONOME).toMatchObject({
    beatsPerBar: 4,
    accents: ['accent', ...Array(11).fill('normal')],
    trainer: { enabled: false },
    quiet: { enabled: false },
  });
});

test('a damaged field falls back alone, however deep it lies', () => {
  expect(
    read({
      bpm: 301,
      beatsPerBar: 7,
      accents: ['mute', 'loud', 'accent'],
      trainer: { enabled: true, step: 2.5, endBpm: 144 },
      quiet: null,
    }),
  ).toEqual({
    ...DEFAULT_METRONOME,
    beatsPerBar: 7,
    accents: ['mute', 'normal', 'accent', ...Array(9).fill('normal')],
    trainer: { ...DEFAULT_METRONOME.trainer, enabled: true, endBpm: 144 },
  });
});

test('whatever was stored gives twelve accents, and survives being stored again', () => {
  const anything = fc.jsonValue();
  fc.assert(
    fc.property(
      fc.record({
        bpm: anything,
        accents: fc.oneof(anything, fc.array(anything, { minLength: 13 })),
        trainer: anything,
        quiet: anything,
      }),
      stored => {
        const settings = read(stored);
        expect(settings.accents).toHaveLength(12);
        expect(read(JSON.parse(JSON.stringify(settings)))).toEqual(settings);
      },
    ),
  );
});
