import fc from 'fast-check';
import { madeTake } from '../../test/madeTake';
import { findingText } from '../../wording/findings';
import { DEFAULT_SETUP } from '../exercise/setup';
import { findingsOf } from './findings';

const said = take =>
  findingsOf(take).map(finding => findingText(finding, take));

test.each([
  ['D4 E4:5 F#4:-5', ['A clean take: every note was within 5 cents.']],
  ['D4 E4:missed F#4:-100 G4', ['Every right note was within 5 cents.']],
  [
    'D4 E4:missed F#4:missed',
    [
      'Only 1 of the 3 expected notes came through.',
      'Every right note was within 5 cents.',
    ],
  ],
  [
    'D4 F#4:-100 A4 F#5:-98 A4 F#4:-100 F#4',
    [
      'You played F for F♯ 3 times out of 4.',
      'Every right note was within 5 cents.',
    ],
  ],
  [
    'D4 E4:-25 F#4:-25 G4 A4 B4:-25 C#5:-25 D5',
    ['4 of 8 notes were flat, by about 25 cents.'],
  ],
  ['D4:missed', ['None of the expected notes was heard.']],
  [
    'D4 F#4:-15 A4 F#4:-17',
    ['No habit stands out. Furthest off, F♯4 was 17 cents flat.'],
  ],
  [
    'F#4:-15 F#4:-14 F#4:-16 F#4:-15',
    ['F♯4 was flat 4 times out of 4, by about 15 cents.'],
  ],
  [
    'C4:10 C5:12 C6:11 C5',
    ['C was sharp 3 times out of 4, by about 11 cents.'],
  ],
  [
    'D4:-12 E4:-11 F#4:-13 A4:-12 F#4:-12 F#4:-12',
    [
      'Everything was flat by about 12 cents, even the open-string pitches D4 and A4. Check your tuning.',
    ],
  ],
  [
    'D4 E4:11 F#4:13 G4:12 A4 B4:12',
    ['4 of 6 notes were sharp, by about 12 cents.'],
  ],
  [
    'E4:0:-20 F#4:1:-19 G4:-1:-21 A4',
    [
      'A clean take: every note was within 5 cents.',
      '3 of 4 notes landed low and slid up, by about 20 cents.',
    ],
  ],
  [
    'D4 E4:-2 F#4:-2 G4:-2 A4 G4:8 F#4:8 E4:8',
    [
      'The same notes were sharper coming down than going up, by about 10 cents.',
    ],
  ],
])('%s', (played, findings) => {
  expect(said(madeTake(played))).toEqual(findings);
});

test('at own pace the landings are judged, and never blamed on the tuning', () => {
  const take = madeTake(
    'G3:0:-12 D4:0:-12 A4:0:-12 B4:0:-30 B4:0:-30 B4:0:-30',
    { setup: DEFAULT_SETUP },
  );
  expect(said(take)).toEqual([
    '6 of 6 notes landed low and slid up, by about 21 cents.',
    'B4 landed flat 3 times out of 3, by about 30 cents.',
  ]);
});

test('at own pace a lean is told even when the corrections were small', () => {
  const take = madeTake('G3:-4:-9 D4:-4:-9 A4:-4:-9', { setup: DEFAULT_SETUP });
  expect(said(take)).toEqual(['3 of 3 notes landed flat, by about 9 cents.']);
});

test('any take gets one or two findings, and every habit has three notes behind it', () => {
  const cents = fc.integer({ min: -30, max: 30 });
  const note = fc.tuple(
    fc.constantFrom('D4', 'F#4', 'A4', 'C5', 'F#5'),
    cents,
    cents,
  );
  fc.assert(
    fc.property(
      fc.array(note, { minLength: 1, maxLength: 30 }),
      fc.constantFrom(null, DEFAULT_SETUP),
      (notes, setup) => {
        const take = madeTake(notes.map(parts => parts.join(':')).join(' '), {
          setup,
        });
        const findings = findingsOf(take);
        expect([1, 2]).toContain(findings.length);
        expect(
          findings.filter(({ times, chances }) => times < 3 || times > chances),
        ).toEqual([]);
        expect(said(take).join()).not.toMatch(/finger|NaN|undefined/);
      },
    ),
  );
});
