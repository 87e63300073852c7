import { Onset } from './Onset';

function beliefs(lags: number[], height: number): boolean[] {
  const onset = new Onset();
  return lags.map(lag => {
    onset.hear({ lag, height }, height);
    return onset.isBelieved;
  });
}

test.each([
  [0.99, [true, true, true]],
  [0.96, [false, true, true]],
  [0.87, [false, false, true]],
  [0.5, [false, false, false]],
])('a steady peak of %d is believed as %j', (height, expected) => {
  expect(beliefs([30, 30, 30], height)).toEqual(expected);
});

test('a rough sound that glides like speech is never believed', () => {
  expect(beliefs([50, 51, 52, 53, 54], 0.92)).not.toContain(true);
});
