import { range } from 'es-toolkit';
import fc from 'fast-check';
import { between, hzOf, idealFrames, stepsOf } from '../../test/playing';
import type { TakeNote } from '../takes/take';
import { OwnPaceRun } from './OwnPaceRun';
import type { Run, RunOptions } from './Run';
import { TempoRun } from './TempoRun';

const anyPlaying = fc.array(
  fc.tuple(
    fc.option(between(68.5, 70.5).map(midi => hzOf(midi))),
    between(0.01, 0.6),
    between(0.001, 0.2),
  ),
  { minLength: 12 },
);

function unsteadilyPlaced(options: RunOptions): Run {
  const run: TempoRun = new TempoRun({
    steps: options.steps,
    bpm: 200,
    onNote: note => {
      run.place(note.index % 2 === 0 ? 0 : 0.15);
      options.onNote(note);
    },
  });
  run.place(0.15);
  return run;
}

test.each<[string, (options: RunOptions) => Run]>([
  [
    'at own pace',
    options => new OwnPaceRun({ ...options, toleranceCents: 15 }),
  ],
  ['in tempo', unsteadilyPlaced],
])(
  'any playing %s gives each step once, in order, with finite figures',
  (_, start) => {
    fc.assert(
      fc.property(anyPlaying, sounds => {
        const notes: TakeNote[] = [];
        const run = start({
          steps: stepsOf(69, 70, 69, 70, 70, 69),
          onNote: note => notes.push(note),
        });
        idealFrames(...sounds).forEach(frame => run.push(frame));
        run.finish();
        expect(notes.map(note => note.index)).toEqual(range(notes.length));
        const figures = notes
          .flatMap(Object.values)
          .flat()
          .filter(value => typeof value === 'number');
        expect(figures.every(Number.isFinite)).toBe(true);
      }),
    );
  },
);
