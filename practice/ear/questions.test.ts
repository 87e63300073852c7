import fc from 'fast-check';
import { POSITIONS, spotsOf } from '../../music/fingerboard';
import { seededDraw } from '../../dev/signals';
import { drawQuestions } from './questions';
import { playedAnswer } from './session';

test('ten questions, each in range and on the fingerboard shown, and none twice running', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('notes', 'intervals'),
      fc.constantFrom(...POSITIONS),
      fc.nat(),
      (kind, highestPosition, seed) => {
        const draw = seededDraw(seed);
        const questions = drawQuestions({ kind, highestPosition }, () =>
          draw(0, 1),
        );
        expect(questions).toHaveLength(10);
        questions.forEach(({ position, given, target }, index) => {
          expect(position).toBeLessThanOrEqual(highestPosition);
          expect(spotsOf(position, null)).toContainEqual(target);
          expect([
            given?.midi,
            questions[index - 1]?.target.midi,
          ]).not.toContain(target.midi);
          expect(given !== null).toBe(kind === 'intervals');
        });
      },
    ),
    { numRuns: 40 },
  );
});

test('a played answer is its nearest note at the A4 in force', () => {
  expect(playedAnswer(427, 415)).toMatchObject({
    midi: 69,
    cents: expect.closeTo(49.3, 0),
  });
  expect(playedAnswer(427.4, 415).midi).toBe(70);
});
