import { TapTempo } from './TapTempo';

function temposOf(...taps) {
  const tapTempo = new TapTempo();
  return taps.map(ms => tapTempo.tap(ms));
}

test('four taps half a second apart give 120', () => {
  expect(temposOf(0, 500, 1000, 1500)).toEqual([null, 120, 120, 120]);
});

test('only the last four intervals are averaged', () => {
  expect(temposOf(0, 1000, 1500, 2000, 2500, 3000).slice(-2)).toEqual([
    96, 120,
  ]);
});

test('a pause of over two seconds begins a new series', () => {
  expect(temposOf(0, 2000, 4001, 4401)).toEqual([null, 30, null, 150]);
});

test('a clock that was set back begins a new series', () => {
  expect(temposOf(9000, 100, 600)).toEqual([null, null, 120]);
});

test('the fastest tapping gives 300', () => {
  expect(temposOf(0, 0, 50)).toEqual([null, 300, 300]);
});
