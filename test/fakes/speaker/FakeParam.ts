import type { SoundContext, SoundParam } from '../../../ports';

const MOST_WAITING_CHANGES = 64;

export class FakeParam implements SoundParam {
  private readonly changes = [{ time: 0, value: 1, ramps: false }];

  constructor(
    private readonly context: SoundContext,
    private readonly limit = Infinity,
  ) {}

  get value(): number {
    return this.valueAt(this.context.currentTime);
  }

  set value(value: number) {
    this.setValueAtTime(value, this.context.currentTime);
  }

  setValueAtTime(value: number, time: number): void {
    this.add(value, time, false);
  }

  linearRampToValueAtTime(value: number, time: number): void {
    this.add(value, time, true);
  }

  valueAt(time: number): number {
    const { changes } = this;
    let index = changes.length - 1;
    while (changes[index].time > time) {
      index--;
    }
    const last = changes[index];
    const next = changes[index + 1];
    if (!next?.ramps) {
      return last.value;
    }
    const progress = (time - last.time) / (next.time - last.time);
    return last.value + (next.value - last.value) * progress;
  }

  private add(value: number, time: number, ramps: boolean): void {
    const now = this.context.currentTime;
    if (!Number.isFinite(value + time) || time < 0 || value > this.limit) {
      throw new RangeError(`A phone cannot reach ${value} at ${time} s.`);
    }
    const waiting = this.changes.filter(change => change.time >= now);
    if (waiting.length >= MOST_WAITING_CHANGES) {
      throw new Error('A phone would drop this change: too many are waiting.');
    }
    this.changes.push({ time: Math.max(time, now), value, ramps });
    this.changes.sort((one, other) => one.time - other.time);
  }
}
