// A phone distorts a mix above 1, and a click may fall on any note.
export const CLICK_PEAK = 0.53;
export const NOTE_PEAK = 0.45;

/** Of a sustained note, synthesized or bowed. */
export const NOTE_RMS = 0.15;
