import { range } from 'es-toolkit';
import { Clarity } from './Clarity';
import { Curve } from './Curve';

const peak = (height: number) => ({ lag: 30, height });

function inRoom(roomPower: number) {
  const sound = { lasting: new Curve(12_000, 150), power: roomPower };
  const clarity = new Clarity(sound);
  range(20).forEach(() => clarity.hear(0.1));
  return { clarity, sound };
}

test("leaves aside the room's share, but not for a sound far under the playing", () => {
  const { clarity, sound } = inRoom(0.0001);
  sound.power = 0.0005;
  expect(clarity.of(peak(0.76), peak(0.76), false)).toBeCloseTo(0.95);
  sound.power = 0.1;
  clarity.hear(0.99);
  sound.power = 0.0005;
  expect(clarity.of(peak(0.76), peak(0.76), false)).toBe(0.76);
});

test('only a held note may go by its recent peak', () => {
  const { clarity } = inRoom(0);
  expect(clarity.of(peak(0.8), peak(0.95), true)).toBe(0.95);
  expect(clarity.of(peak(0.8), peak(0.95), false)).toBe(0.8);
});

test('falls as soon as the recent peak is gone', () => {
  expect(inRoom(0).clarity.of(peak(0.99), peak(0.3), true)).toBe(0.3);
});
