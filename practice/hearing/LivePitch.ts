import { mean, median } from 'es-toolkit';
import { centsFrom } from '../../music/frequency';
import type { PitchFrame } from '../../pitch/frame';

/** What a live display shows. */
export class LivePitch {
  needleHz: number | null = null;
  centreHz: number | null = null;
  heldSeconds = 0;
  private recent: number[] = [];
  private start = 0;
  private end = 0;

  constructor(private readonly medianFrames: number) {}

  push({ time, hz }: PitchFrame): void {
    if (hz === null) {
      if (time - this.end > 0.12) {
        this.reset();
      }
      return;
    }
    this.end = time;
    this.recent = [...this.recent.slice(-35), hz];
    this.needleHz = median(this.recent.slice(-this.medianFrames));
    const latest = median(this.recent.slice(-3));
    if (
      this.centreHz === null ||
      Math.abs(centsFrom(this.centreHz, latest)) > 75
    ) {
      this.recent = [hz];
      this.start = time;
    }
    this.centreHz = mean(this.recent);
    this.heldSeconds = time - this.start;
  }

  reset(): void {
    this.recent = [];
    this.needleHz = this.centreHz = null;
    this.heldSeconds = 0;
  }
}
