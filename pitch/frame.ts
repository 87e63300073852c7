/** One look at the sound. The detector reuses the object, so copy what you keep. */
export interface PitchFrame {
  /** Seconds of audio up to the newest sample used, counted from the samples. */
  time: number;
  /** Null below the clarity gate or the level gate, and on two strings. */
  hz: number | null;
  /** How periodic the sound is, from 0 to 1. */
  clarity: number;
  /** RMS in the violin's range, where 1 is full scale. */
  level: number;
  /** The sound is two strings at once. */
  twoStrings: boolean;
}
