import { shiftByCents } from '../../music/frequency';
import type {
  SoundBuffer,
  SoundContext,
  SoundGain,
  SoundSource,
} from '../../ports';

/** A buffer, and the playback rate that brings it to the wanted pitch. */
export interface Tone {
  buffer: SoundBuffer;
  rate: number;
  loop: boolean;
}

export interface Phrase {
  /** Sounded together. */
  tones: Tone[];
  seconds: number;
  /** A contour, evenly spread over the phrase. */
  cents?: number[];
}

/** Time for the audio thread to receive a ramp before it is due. */
const LEAD_SECONDS = 0.015;
/** A recording brings its own attack. */
const LOOP_ATTACK_SECONDS = 0.015;
const RELEASE_SECONDS = 0.12;
const CUT_SECONDS = 0.025;

/** A phone drops, with no error, what a parameter is given beyond 64 waiting changes. */
const CONTOUR_POINTS_AHEAD = 56;
const CONTOUR_TOP_UP_MS = 100;

/** One phrase, sounding from the moment it is made. */
export class Voice {
  /** From now until it is silent. */
  readonly seconds: number;
  private readonly start: number;
  private readonly sources: SoundSource[];
  /** Apart from the envelope, whose ramps a phone cannot cancel. */
  private readonly cut: SoundGain;
  private contourTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly context: SoundContext,
    private readonly phrase: Phrase,
  ) {
    const length = Math.min(phrase.seconds, ...phrase.tones.map(secondsOf));
    const envelope = context.createGain();
    this.cut = context.createGain();
    envelope.connect(this.cut);
    this.cut.connect(context.destination);
    this.sources = phrase.tones.map(({ buffer, rate, loop }) => {
      const source = context.createBufferSource();
      source.buffer = buffer;
      source.loop = loop;
      source.playbackRate.value = shiftByCents(rate, phrase.cents?.[0] ?? 0);
      source.connect(envelope);
      return source;
    });

    // Read only now, since handing over a buffer copies it.
    this.start = context.currentTime + LEAD_SECONDS;
    this.seconds = LEAD_SECONDS + length;
    this.book(envelope, length);
    this.bookContourFrom(1);
  }

  /** Fades out too quickly to be heard as a fade, and too slowly to click. */
  stop(): void {
    clearTimeout(this.contourTimer);
    const from = this.context.currentTime + LEAD_SECONDS;
    this.cut.gain.setValueAtTime(1, from);
    this.cut.gain.linearRampToValueAtTime(0, from + CUT_SECONDS);
    this.sources.forEach(source => source.stop(from + CUT_SECONDS));
  }

  /** For an output that has halted, where a fade would be heard when it next runs. */
  drop(): void {
    clearTimeout(this.contourTimer);
    this.sources.splice(0).forEach(source => source.stop(0));
  }

  /** The same phrase from its beginning, in place of this one. */
  again(): Voice {
    this.drop();
    return new Voice(this.context, this.phrase);
  }

  private book({ gain }: SoundGain, length: number): void {
    const { start, sources, phrase } = this;
    const level = 1 / sources.length;
    if (phrase.tones.some(tone => tone.loop)) {
      const attack = Math.min(LOOP_ATTACK_SECONDS, length / 2);
      gain.setValueAtTime(0, start);
      gain.linearRampToValueAtTime(level, start + attack);
    } else {
      gain.value = level;
    }
    sources.forEach(source => source.start(start));

    if (Number.isFinite(length)) {
      const end = start + length;
      gain.setValueAtTime(level, end - Math.min(RELEASE_SECONDS, length / 4));
      gain.linearRampToValueAtTime(0, end);
      sources.forEach(source => source.stop(end));
    }
  }

  private bookContourFrom(firstPoint: number): void {
    const { tones, seconds, cents = [] } = this.phrase;
    if (firstPoint >= cents.length) {
      return;
    }
    const spacing = seconds / (cents.length - 1);
    const elapsed = Math.max(0, this.context.currentTime - this.start);
    const reached = Math.floor(elapsed / spacing);
    const until = Math.min(reached + CONTOUR_POINTS_AHEAD, cents.length);
    for (let point = Math.max(firstPoint, reached); point < until; point++) {
      this.sources.forEach(({ playbackRate }, index) =>
        playbackRate.linearRampToValueAtTime(
          shiftByCents(tones[index].rate, cents[point]),
          this.start + point * spacing,
        ),
      );
    }
    this.contourTimer = setTimeout(
      () => this.bookContourFrom(until),
      CONTOUR_TOP_UP_MS,
    );
  }
}

function secondsOf({ buffer, rate, loop }: Tone): number {
  return loop ? Infinity : buffer.duration / rate;
}
