import { mkdirSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { WaveFile } from 'wavefile';
import { chromiumOptions } from '../../tools/chromium';
import { SAMPLE_RATE } from '../../dev/signals';

export function microphoneAnswering(answer, ...args) {
  return {
    launchOptions: chromiumOptions([
      '--use-fake-device-for-media-stream',
      `--use-fake-ui-for-media-stream=${answer}`,
      ...args,
    ]),
  };
}

/** Options for a Chromium whose own getUserMedia hears this sound, from its start on each opening. */
export function microphoneHearing(name, sound) {
  const file = resolve('out', `${name}.wav`);
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '32f', sound);
  wave.toBitDepth('16');
  mkdirSync('out', { recursive: true });
  writeFileSync(file, wave.toBuffer());
  return microphoneAnswering(
    'allow',
    `--use-file-for-fake-audio-capture=${file}`,
  );
}
