/** A G string at A=415 is 184 Hz; this leaves room for a slipped peg. */
export const LOWEST_HZ = 150;

/** Above the top of every three-octave scale, at the highest A4. */
export const HIGHEST_HZ = 4600;
