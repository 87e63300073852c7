import { madeTake } from '../../test/madeTake';
import { DEFAULT_SETUP } from '../exercise/setup';
import { figuresOf } from './review';
import { summarize } from './summary';
import { tendenciesOf } from './tendencies';

test('wrong and missed notes are left out of the figures', () => {
  expect(figuresOf(madeTake('D4:4 E4:-10 F#4:-100 G4:missed'))).toMatchObject({
    inTune: 1,
    meanCents: 7,
    leanCents: -3,
  });
});

test('a take is judged by its own tolerance', () => {
  expect(figuresOf(madeTake('E4:-10', { toleranceCents: 10 })).inTune).toBe(1);
});

describe('tendencies', () => {
  const now = new Date(2027, 0, 30, 12);
  const on = (day, played, header = {}) =>
    summarize(
      madeTake(played, {
        createdAt: new Date(2027, 0, day, 0, 1).toISOString(),
        ...header,
      }),
    );
  const fSharp = takes => tendenciesOf(takes, now)[6];

  test('are the signed mean of the last 30 days, by octave and over time', () => {
    const tendency = fSharp([
      on(30, 'F#4:-10 F#4:-20 Gb4:-15'),
      on(1, 'F#5:5'),
      on(0, 'F#4:40'),
    ]);
    expect(tendency).toMatchObject({
      count: 4,
      cents: -10,
      byOctave: [
        { midi: 66, cents: -15 },
        { midi: 78, count: 1, cents: null },
      ],
    });
    expect(tendency.overTime.map(({ count }) => count)).toEqual([
      1, 0, 0, 0, 3,
    ]);
  });

  test('count the landings of own-pace takes', () => {
    expect(
      fSharp([on(30, 'F#4:0:-9 F#4:0:-9 F#4:0:-9', { setup: DEFAULT_SETUP })])
        .cents,
    ).toBe(-9);
  });
});
