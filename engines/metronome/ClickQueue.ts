import { remove } from 'es-toolkit';
import type { SoundContext, SoundSource } from '../../ports';
import type { Click } from '../../practice/metronome/timeline';
import { clickSounds } from './clickSounds';

/** A phone rounds a start down to its frame, so aim a hair past it. */
const FRAME_NUDGE = 0.0001;

/** The clicks booked on the audio clock. Times are seconds since the first beat. */
export class ClickQueue {
  private readonly sounds: ReturnType<typeof clickSounds>;
  private readonly firstFrame: number;
  private readonly booked: { click: Click; source: SoundSource }[] = [];

  constructor(private readonly context: SoundContext, leadSeconds: number) {
    // Before the clock is read, or the time that this takes would make the first click late.
    this.sounds = clickSounds(context);
    this.firstFrame = this.framesIn(context.currentTime + leadSeconds);
  }

  get now(): number {
    return this.context.currentTime - this.firstFrame / this.context.sampleRate;
  }

  /** Skips what is overdue, which would otherwise sound all at once. */
  book(clicks: Click[]): void {
    const { now } = this;
    remove(
      this.booked,
      ({ click }) => click.seconds + this.sounds[click.kind].duration < now,
    );
    for (const click of clicks.filter(({ seconds }) => seconds >= now)) {
      this.booked.push({ click, source: this.startSource(click) });
    }
  }

  /** Returns the clicks that it silenced. They stay connected, or a phone would never free them. */
  cancelFrom(seconds: number): Click[] {
    const cancelled = remove(
      this.booked,
      ({ click }) => click.seconds >= seconds,
    );
    cancelled.forEach(({ source }) => source.stop(0));
    return cancelled.map(({ click }) => click);
  }

  private startSource({ seconds, kind }: Click): SoundSource {
    const { context } = this;
    const frame = this.firstFrame + this.framesIn(seconds);
    const source = context.createBufferSource();
    source.buffer = this.sounds[kind];
    source.connect(context.destination);
    source.start((frame + FRAME_NUDGE) / context.sampleRate);
    return source;
  }

  private framesIn(seconds: number): number {
    return Math.round(seconds * this.context.sampleRate);
  }
}
