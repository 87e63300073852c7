import { limitAsync } from 'es-toolkit';

const RETRY_MS = 5000;

/** Holds each value in memory until it has been written, however many tries that takes. */
export class Outbox<Value> {
  private readonly waiting = new Map<string, Value>();
  private readonly failed = new Set<string>();
  private retry?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly write: (value: Value, key: string) => Promise<void>,
    /** Called once for a key, not on every try. */
    private readonly onFailure: () => void,
  ) {}

  get unsaved(): ReadonlyMap<string, Value> {
    return this.waiting;
  }

  put(key: string, value: Value): void {
    this.waiting.set(key, value);
    this.flush();
  }

  private readonly flush = limitAsync(async () => {
    clearTimeout(this.retry);
    for (const [key, value] of [...this.waiting]) {
      await this.attempt(key, value);
    }
    if (this.failed.size > 0) {
      this.retry = setTimeout(this.flush, RETRY_MS);
    }
  }, 1);

  private async attempt(key: string, value: Value): Promise<void> {
    try {
      await this.write(value, key);
      this.failed.delete(key);
      if (this.waiting.get(key) === value) {
        this.waiting.delete(key);
      }
    } catch {
      if (!this.failed.has(key)) {
        this.failed.add(key);
        this.onFailure();
      }
    }
  }
}
