import { clamp, range } from 'es-toolkit';
import type { Accent, MetronomeSettings } from './settings';

/** Each beat holds all that the next one depends on, so settings may change at any time. */
export interface Beat {
  /** Since the first beat. */
  seconds: number;
  bar: number;
  beat: number;
  bpm: number;
  /** In a silent bar of Quiet Count. */
  silent: boolean;
  accent: Accent;
  subdivision: number;
  /** The trainer's progress, while it sets the tempo. */
  ramp: { startBpm: number; barsAtTempo: number } | null;
  /** The bar's place in the cycle of audible and silent bars. */
  quietBar: number;
}

export type ClickKind = 'accent' | 'beat' | 'subdivision';

export interface Click {
  /** Since the first beat. */
  seconds: number;
  kind: ClickKind;
}

type Tempo = Pick<Beat, 'bpm' | 'ramp'>;
type Place = Pick<Beat, 'seconds' | 'bar' | 'beat' | 'quietBar'>;

export function beatSeconds(bpm: number): number {
  return 60 / bpm;
}

export function firstBeat(settings: MetronomeSettings): Beat {
  const place = { seconds: 0, bar: 0, beat: 0, quietBar: 0 };
  return beatAt(place, openingTempo(settings), settings);
}

export function nextBeat(last: Beat, settings: MetronomeSettings): Beat {
  const { beatsPerBar, quiet } = settings;
  const opensBar = last.beat + 1 >= beatsPerBar;
  const barsOn = opensBar ? 1 : 0;
  const place = {
    seconds: last.seconds + beatSeconds(last.bpm),
    bar: last.bar + barsOn,
    beat: opensBar ? 0 : last.beat + 1,
    quietBar: quiet.enabled
      ? (last.quietBar + barsOn) % (quiet.playBars + quiet.silentBars)
      : 0,
  };
  return beatAt(place, tempoAfter(last, opensBar, settings), settings);
}

/**
 * A beat whose tempo is changed `seconds` into the run. The fraction of it that
 * is left goes at the new tempo, so no click is lost, doubled or long waited for.
 */
export function retimeBeat(
  beat: Beat,
  seconds: number,
  { bpm, trainer }: MetronomeSettings,
): Beat {
  if (trainer.enabled || bpm === beat.bpm) {
    return beat;
  }
  const fractionGone = (seconds - beat.seconds) / beatSeconds(beat.bpm);
  return {
    ...beat,
    seconds: seconds - fractionGone * beatSeconds(bpm),
    bpm,
    ramp: null,
  };
}

export function clicksOf(beat: Beat): Click[] {
  if (beat.silent || beat.accent === 'mute') {
    return [];
  }
  const onBeat = beat.accent === 'accent' ? 'accent' : 'beat';
  return range(beat.subdivision).map(part => ({
    seconds: beat.seconds + (beatSeconds(beat.bpm) * part) / beat.subdivision,
    kind: part === 0 ? onBeat : 'subdivision',
  }));
}

function beatAt(
  place: Place,
  tempo: Tempo,
  { accents, subdivision, quiet }: MetronomeSettings,
): Beat {
  return {
    ...place,
    ...tempo,
    silent: place.quietBar >= quiet.playBars,
    accent: accents[place.beat],
    subdivision,
  };
}

function openingTempo({ bpm, trainer }: MetronomeSettings): Tempo {
  const { enabled, startBpm } = trainer;
  return enabled
    ? { bpm: startBpm, ramp: { startBpm, barsAtTempo: 0 } }
    : { bpm, ramp: null };
}

/** The trainer acts only on bar lines. Switched on, or given a new start, it begins at the next. */
function tempoAfter(
  { bpm, ramp }: Tempo,
  opensBar: boolean,
  settings: MetronomeSettings,
): Tempo {
  const { enabled, startBpm, endBpm, step, barsPerStep } = settings.trainer;
  if (enabled && !opensBar) {
    return { bpm, ramp };
  }
  if (!enabled || ramp?.startBpm !== startBpm) {
    return openingTempo(settings);
  }
  const barsAtTempo = ramp.barsAtTempo + 1;
  return barsAtTempo < barsPerStep
    ? { bpm, ramp: { startBpm, barsAtTempo } }
    : {
        bpm: clamp(endBpm, bpm - step, bpm + step),
        ramp: { startBpm, barsAtTempo: 0 },
      };
}
