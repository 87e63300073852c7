import { mean } from 'es-toolkit';
import { centsFrom, shiftByCents } from '../../music/frequency';
import type { PitchFrame } from '../../pitch/frame';
import type { HeardNote } from './heardNote';

export type { HeardNote };

/** Turns frames into held notes. */
export class NoteTracker {
  quickNotes = 0;
  private cents: number[] = [];
  private sum = 0;
  private clarity = 0;
  private away = 0;
  private origin: number | null = null;
  private start = 0;
  private end = 0;

  constructor(private readonly onNote: (note: HeardNote) => void) {}

  push({ time, hz, clarity }: PitchFrame): void {
    this.origin ??= time;
    if (this.cents.length > 0 && (time - this.end > 0.1 || this.away > 4)) {
      this.finish();
    }
    if (hz === null) {
      return;
    }
    const cents = centsFrom(1, hz);
    if (this.cents.length === 0) {
      this.start = time;
    } else if (Math.abs(cents - this.sum / this.cents.length) > 75) {
      this.away += 1;
      return;
    }
    this.away = 0;
    this.end = time;
    this.sum += cents;
    this.clarity += clarity;
    this.cents.push(cents);
  }

  steadyHz(): number | null {
    return this.cents.length > 0 && this.end - this.start >= 0.3
      ? shiftByCents(1, this.sum / this.cents.length)
      : null;
  }

  finish(): void {
    const measuredHz = this.steadyHz();
    if (measuredHz !== null) {
      this.onNote({
        startMs: 1000 * (this.start - (this.origin ?? 0)),
        durationMs: 1000 * (this.end - this.start),
        measuredHz,
        clarity: this.clarity / this.cents.length,
        landingHz: shiftByCents(1, mean(this.cents.slice(0, 18))),
        settleMs: 0,
        vibrato: null,
        contour: this.cents.map(cents => cents - centsFrom(1, measuredHz)),
      });
    }
    this.cents = [];
    this.sum = this.clarity = this.away = 0;
  }
}
