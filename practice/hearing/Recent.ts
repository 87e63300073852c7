/** The last few values of a stream, in a ring that is allocated once. */
export class Recent {
  private readonly values: Float64Array;
  private readonly sorted: Float64Array;
  private next = 0;
  private count = 0;
  private total = 0;

  constructor(private readonly size: number) {
    if (!Number.isInteger(size) || size < 1) {
      throw new RangeError(`Expected a whole number of frames, not ${size}`);
    }
    this.values = new Float64Array(size);
    this.sorted = new Float64Array(size);
  }

  get isFull(): boolean {
    return this.count === this.size;
  }

  /** Returns the mean, with `value` in it. */
  add(value: number): number {
    if (this.count === this.size) {
      this.total -= this.values[this.next];
    } else {
      this.count++;
    }
    this.total += value;
    this.values[this.next] = value;
    this.next = (this.next + 1) % this.size;
    return this.total / this.count;
  }

  /** The newest value has age 0. An age beyond the oldest gives the oldest. */
  ago(age: number): number {
    const back = age < this.count ? age + 1 : this.count;
    return this.values[(this.next + this.size - back) % this.size];
  }

  /** By insertion, which allocates nothing and is quickest for so few. */
  median(): number {
    const { values, sorted, count } = this;
    for (let i = 0; i < count; i++) {
      const value = values[i];
      let place = i;
      for (; place > 0 && sorted[place - 1] > value; place--) {
        sorted[place] = sorted[place - 1];
      }
      sorted[place] = value;
    }
    const lower = Math.floor((count - 1) / 2);
    return (sorted[lower] + sorted[count - 1 - lower]) / 2;
  }

  clear(): void {
    this.next = this.count = this.total = 0;
  }
}
