import { Interval } from 'tonal';
import { POSITIONS, spotsOf } from '../music/fingerboard';
import { DEFAULT_SETUP } from '../practice/exercise/setup';
import { madeTake } from '../test/madeTake';
import { dateAndTime } from './dates';
import { intervalName } from './fingering';
import { spokenNote, writtenNote } from './notes';
import { gapText } from './takeNotes';

test.each([
  ['Bb3', 'B♭3', 'B flat 3'],
  ['F##5', 'F♯♯5', 'F double sharp 5'],
  ['C#', 'C♯', 'C sharp'],
])('%s is written %s and spoken "%s"', (note, written, spoken) => {
  expect([writtenNote(note), spokenNote(note)]).toEqual([written, spoken]);
});

test.each([
  ['F#4:-100', 'played F for F♯'],
  ['A4:100', 'played A♯ for A'],
  ['E4:100', 'played F for E'],
  ['F#4:60', 'played G for F♯'],
  ['A4:1195', 'played A5 for A4'],
  ['A4:missed', 'missed'],
])('%s is told as "%s"', (played, text) => {
  const take = madeTake(played, { setup: DEFAULT_SETUP });
  expect(gapText(take.notes[0], take)).toBe(text);
});

test.each([
  ['1P', 'unison'],
  ['3m', 'minor third'],
  ['4A', 'augmented fourth'],
  ['8P', 'octave'],
  ['9M', 'major ninth'],
  ['12P', 'octave and perfect fifth'],
  ['15P', 'two octaves'],
])('the interval %s is a %s', (interval, name) => {
  expect(intervalName(interval)).toBe(name);
});

test('every double stop has a name', () => {
  for (const key of [
    null,
    { tonic: 'G#', mode: 'minor' },
    { tonic: 'Eb', mode: 'minor' },
  ]) {
    const names = POSITIONS.map(position => spotsOf(position, key)).flatMap(
      spots =>
        spots.flatMap(low =>
          spots
            .filter(
              high =>
                Math.abs(high.string.fifths - low.string.fifths) === 1 &&
                high.midi >= low.midi,
            )
            .map(high =>
              intervalName(Interval.distance(low.spelling, high.spelling)),
            ),
        ),
    );
    expect(names.filter(name => /undefined|NaN/.test(name))).toEqual([]);
  }
});

test.each([
  [new Date(2027, 0, 8, 0, 1), 'Today 00:01'],
  [new Date(2027, 0, 7, 23, 59), 'Yesterday 23:59'],
  [new Date(2027, 0, 5, 18, 30), '5 Jan 18:30'],
  [new Date(2026, 11, 31), '31 Dec 2026'],
])('%s is "%s"', (time, text) => {
  expect(dateAndTime(time.toISOString(), new Date(2027, 0, 8, 9))).toBe(text);
});
