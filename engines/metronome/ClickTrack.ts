import type { SoundContext } from '../../ports';
import type { MetronomeSettings } from '../../practice/metronome/settings';
import {
  clicksOf,
  firstBeat,
  nextBeat,
  retimeBeat,
  type Beat,
} from '../../practice/metronome/timeline';
import { ClickQueue } from './ClickQueue';

/** The JS thread may stall for nearly this long and lose no click. */
const LOOK_AHEAD_SECONDS = 1;
/** An output that has just woken may swallow its first moments. */
const LEAST_LEAD_SECONDS = 0.1;
/** The audio thread may already be rendering a click that is due this soon. */
const COMMITTED_SECONDS = 0.05;
/** Each change makes every booked source anew, and a dragged slider sends a flood. */
const SECONDS_BETWEEN_CHANGES = 0.1;

/** One run of the timeline on the audio clock, from Start to Stop. */
export class ClickTrack {
  private readonly clicks: ClickQueue;
  /** The beat that is sounding, once there is one, and those booked after it. */
  private beats: Beat[] = [];
  private nextChangeSeconds = -Infinity;

  constructor(
    context: SoundContext,
    private settings: MetronomeSettings,
    leadSeconds: number,
  ) {
    const lead = Math.max(leadSeconds, LEAST_LEAD_SECONDS);
    this.clicks = new ClickQueue(context, lead);
    this.advance(settings);
  }

  /** Since the first beat, and negative before it. */
  get seconds(): number {
    return this.clicks.now;
  }

  /** Books ahead, and returns the beat that is sounding. */
  advance(settings: MetronomeSettings): Beat | null {
    const { seconds } = this;
    if (settings !== this.settings && seconds >= this.nextChangeSeconds) {
      this.nextChangeSeconds = seconds + SECONDS_BETWEEN_CHANGES;
      this.change(settings);
    }
    let beat = this.firstUnbookedBeat();
    while (beat.seconds < seconds + LOOK_AHEAD_SECONDS) {
      this.beats.push(beat);
      this.clicks.book(clicksOf(beat));
      beat = this.firstUnbookedBeat();
    }
    while (this.beats.length > 1 && this.beats[1].seconds <= seconds) {
      this.beats.shift();
    }
    return seconds < 0 ? null : this.beats[0];
  }

  /** For an engine that may, or may not, have lost what was booked. */
  rebook(): void {
    this.clicks.book(this.clicks.cancelFrom(this.seconds));
  }

  stop(): void {
    this.clicks.cancelFrom(-Infinity);
  }

  /** A new tempo holds at once, and everything else from the next beat. */
  private change(settings: MetronomeSettings): void {
    const from = this.seconds + COMMITTED_SECONDS;
    const isCommitted = ({ seconds }: { seconds: number }) => seconds < from;
    this.settings = settings;
    this.clicks.cancelFrom(from);
    this.beats = this.beats.filter(isCommitted);

    const underWay = this.beats.pop();
    if (underWay) {
      const retimed = retimeBeat(underWay, from, settings);
      const clicksGone = clicksOf(underWay).filter(isCommitted).length;
      this.beats.push(retimed);
      this.clicks.book(clicksOf(retimed).slice(clicksGone));
    }
  }

  private firstUnbookedBeat(): Beat {
    const last = this.beats.at(-1);
    return last ? nextBeat(last, this.settings) : firstBeat(this.settings);
  }
}
