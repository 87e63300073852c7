export interface Vibrato {
  /** Peak to peak. */
  widthCents: number;
  rateHz: number;
}

/** A held note as it sounded, before it is given a name or a target. */
export interface HeardNote {
  /** From the first frame that was pushed. */
  startMs: number;
  durationMs: number;
  /** The note's centre. */
  measuredHz: number;
  clarity: number;
  /** Where the finger landed: the first steady moment. */
  landingHz: number;
  /** From the landing until the pitch reached its centre. */
  settleMs: number;
  vibrato: Vibrato | null;
  /** Cents from `measuredHz`, at even steps through the note. */
  contour: number[];
}
