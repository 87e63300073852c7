const WINDOW_MS = 500;
/** Half of the smallest real mismatch, which is 44.1 against 48 kHz. */
const DRIFT_LIMIT_MS = WINDOW_MS * 0.04;
const RUSH_MS = WINDOW_MS * 0.15;
const WINDOWS_IN_A_ROW = 4;
/** Longer than any device takes over a buffer, whatever its rate. */
const PAUSE_MS = 200;

/**
 * Notices audio that comes faster or slower than its stated rate.
 *
 * The lag is the clock less the audio received. A busy JS thread raises it for
 * a while and lost input raises it once, but only a wrong rate moves its lowest
 * value the same way in one window after another.
 */
export class RateWatch {
  private receivedMs = 0;
  private lastArrivalMs = -Infinity;
  private windowEndMs = -Infinity;
  private lowestLag = Infinity;
  private previousLowestLag: number | null = null;
  /** The lag when the stream last kept time. */
  private steadyLag: number;
  private slowWindows = 0;
  private fastWindows = 0;

  constructor(startedAtMs: number) {
    this.steadyLag = startedAtMs;
  }

  /** Takes each buffer as it arrives, and says whether the rate is now known to be wrong. */
  isWrongAfter(bufferMs: number, nowMs: number): boolean {
    const paused = nowMs - this.lastArrivalMs > PAUSE_MS;
    let wrong = false;
    if (paused || nowMs >= this.windowEndMs) {
      wrong = !paused && this.judgeWindow();
      this.previousLowestLag = paused ? null : this.lowestLag;
      this.lowestLag = Infinity;
      this.windowEndMs = nowMs + WINDOW_MS;
    }
    this.lastArrivalMs = nowMs;
    this.receivedMs += bufferMs;
    this.lowestLag = Math.min(this.lowestLag, nowMs - this.receivedMs);
    return wrong;
  }

  private judgeWindow() {
    if (this.previousLowestLag === null) {
      this.slowWindows = this.fastWindows = 0;
      return false;
    }
    const drift = this.lowestLag - this.previousLowestLag;
    // A backlog also comes fast, but in a rush, and never gets ahead of the stream.
    const catchingUp =
      drift < -RUSH_MS && this.lowestLag > this.steadyLag - DRIFT_LIMIT_MS;
    const fast = drift < -DRIFT_LIMIT_MS && !catchingUp;
    this.fastWindows = fast ? this.fastWindows + 1 : 0;
    this.slowWindows = drift > DRIFT_LIMIT_MS ? this.slowWindows + 1 : 0;
    if (Math.abs(drift) <= DRIFT_LIMIT_MS) {
      this.steadyLag = this.lowestLag;
    }
    return Math.max(this.slowWindows, this.fastWindows) >= WINDOWS_IN_A_ROW;
  }
}
