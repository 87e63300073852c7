import { centsFrom } from '../../music/frequency';
import {
  keylessHz,
  OPEN_STRINGS,
  openStringAt,
  openStringHz,
  type OpenString,
} from '../../music/strings';
import type { Settings } from '../settings';
import { verdictOf } from '../verdict';
import type { Reading, Target } from './Meter';

const PURE_TOLERANCE_CENTS = 2;
/** A peg that is turned through the pitch has not tuned it. */
const HELD_SECONDS = 0.7;
/** Longer than the bow brushing a neighbour. */
const HEARD_SECONDS = 0.25;

export interface Strings {
  chosen: OpenString | null;
  heard: OpenString | null;
  tuned: readonly OpenString[];
}

export const UNTOUCHED_STRINGS: Strings = {
  chosen: null,
  heard: null,
  tuned: [],
};

type TuningSettings = Pick<Settings, 'a4Hz' | 'pureFifths' | 'toleranceCents'>;

/** Pure fifths are only 2 cents from equal ones, so a string is held closer to them. */
function bandCents(
  midi: number,
  { pureFifths, toleranceCents }: TuningSettings,
): number {
  return pureFifths && openStringAt(midi)
    ? Math.min(PURE_TOLERANCE_CENTS, toleranceCents)
    : toleranceCents;
}

/** Guiding a slack neighbour up to the chosen string's pitch could break it. */
function mayBeAnother(chosen: OpenString, heardMidi: number): boolean {
  return OPEN_STRINGS.some(
    string => string !== chosen && Math.abs(string.midi - heardMidi) <= 2,
  );
}

/** Which string is being tuned, and which are done. */
export class StringTuning {
  /** Replaced on a change, and only then. */
  strings = UNTOUCHED_STRINGS;
  private midi: number | undefined;
  private sounding: OpenString | undefined;
  private soundingSince = 0;
  private inTune = false;
  private verdictSince = 0;

  constructor(private settings: TuningSettings) {}

  /** Ticks were earned against the old targets, and go when those move. */
  configure(settings: TuningSettings): void {
    if (
      settings.a4Hz !== this.settings.a4Hz ||
      settings.pureFifths !== this.settings.pureFifths
    ) {
      this.change({ tuned: [] });
      this.midi = undefined;
    }
    this.settings = settings;
  }

  choose(chosen: OpenString | null): void {
    this.change({ chosen });
    // What was heard before the choice does not end it.
    this.midi = chosen ? undefined : this.midi;
  }

  /** The chosen string however far off it is, or else the nearest note. */
  readonly aim = (heardMidi: number): Target => {
    const { chosen } = this.strings;
    const midi =
      chosen && !mayBeAnother(chosen, heardMidi) ? chosen.midi : heardMidi;
    return {
      midi,
      hz: keylessHz(midi, this.settings),
      toleranceCents: bandCents(midi, this.settings),
    };
  };

  follow(reading: Reading | null, time: number): void {
    if (reading?.midi !== this.midi) {
      this.midi = reading?.midi;
      this.sounding = reading ? openStringAt(reading.midi) : undefined;
      this.soundingSince = this.verdictSince = time;
    }
    const lasted = time - this.soundingSince >= HEARD_SECONDS;
    const heard = reading && lasted ? this.sounding ?? null : null;
    if (heard !== this.strings.heard) {
      const another = heard !== null && heard !== this.strings.chosen;
      this.change(another ? { heard, chosen: null } : { heard });
    }
    if (reading && this.sounding) {
      this.judge(this.sounding, reading.hz, time);
    }
  }

  private judge(string: OpenString, hz: number, time: number): void {
    const cents = centsFrom(openStringHz(string, this.settings), hz);
    const inTune =
      verdictOf(cents, bandCents(string.midi, this.settings)) === 'inTune';
    if (inTune !== this.inTune) {
      this.inTune = inTune;
      this.verdictSince = time;
    }
    if (time - this.verdictSince < HELD_SECONDS) {
      return;
    }
    const { chosen, tuned } = this.strings;
    if (inTune !== tuned.includes(string)) {
      this.change({
        tuned: inTune
          ? [...tuned, string]
          : tuned.filter(other => other !== string),
      });
    }
    if (inTune && chosen === string) {
      this.choose(null);
    }
  }

  private change(change: Partial<Strings>): void {
    this.strings = { ...this.strings, ...change };
  }
}
