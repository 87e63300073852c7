import { SAME_NOTE, Streak } from './Streak';

function streakOf(...periods: (number | null)[]): Streak {
  const streak = new Streak(SAME_NOTE);
  periods.forEach(period => streak.follow(period));
  return streak;
}

test('follows a drifting period, and holds it from the fourth frame', () => {
  expect(streakOf(30, 31, 32).holds(32)).toBe(false);
  expect(streakOf(30, 31, 32, 33).holds(34)).toBe(true);
});

test('starts again at a semitone', () => {
  const streak = streakOf(30, 30, 30, 31.8);
  expect([streak.lengthAt(30), streak.lengthAt(31.8)]).toEqual([0, 1]);
});

test('outlasts five blank frames, and not six', () => {
  expect(streakOf(30, 30, ...Array(5).fill(null)).lengthAt(30)).toBe(2);
  expect(streakOf(30, 30, ...Array(6).fill(null)).lengthAt(30)).toBe(0);
});
