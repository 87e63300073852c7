import { shiftByCents } from '../../music/frequency';
import { stepsOf } from '../../practice/exercise/sequence';
import { DEFAULT_SETUP } from '../../practice/exercise/setup';
import { DEFAULT_SETTINGS } from '../../practice/settings';
import {
  bowed,
  join,
  SAMPLE_RATE,
  seededDraw,
  silence,
  vibrato,
} from '../signals';

const HABITS: Record<string, number> = { F: -14, C: 9 };

/** A whole number of cycles, so that it loops without a seam. */
export function steadyTone(hz: number): Float32Array {
  return bowed(hz, Math.round(hz) / hz);
}

/** The scale that Practice opens on, a note a second, with a flat F♯ and a sharp C. */
export function outOfTuneScale(): Float32Array {
  const draw = seededDraw();
  const notes = stepsOf(DEFAULT_SETUP, DEFAULT_SETTINGS).flatMap(
    ({ spelling, targetsHz }) => {
      const hz = shiftByCents(
        targetsHz[0],
        (HABITS[spelling[0]] ?? 0) + draw(-3, 3),
      );
      return [bowed(vibrato(hz, 16), 0.92), silence(0.08)];
    },
  );
  return join(...notes, silence(2));
}

export async function soundOfFile(file: File): Promise<Float32Array> {
  const decoded = await new OfflineAudioContext(
    1,
    1,
    SAMPLE_RATE,
  ).decodeAudioData(await file.arrayBuffer());
  // Rendered into one channel, so that a violin on either side of a stereo file is heard.
  const mono = new OfflineAudioContext(1, decoded.length, SAMPLE_RATE);
  const source = new AudioBufferSourceNode(mono, { buffer: decoded });
  source.connect(mono.destination);
  source.start();
  return (await mono.startRendering()).getChannelData(0);
}
