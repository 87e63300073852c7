const A4_MIDI = 69;

/** Equal temperament. `hzOfMidi(57, 440)` is 220. */
export function hzOfMidi(midi: number, a4Hz: number): number {
  return a4Hz * 2 ** ((midi - A4_MIDI) / 12);
}

/** Fractional: round it for the nearest note. */
export function midiOfHz(hz: number, a4Hz: number): number {
  return A4_MIDI + 12 * Math.log2(hz / a4Hz);
}

/** Positive when `hz` is sharp of the target. */
export function centsFrom(targetHz: number, hz: number): number {
  return 1200 * Math.log2(hz / targetHz);
}

export function shiftByCents(hz: number, cents: number): number {
  return hz * 2 ** (cents / 1200);
}
