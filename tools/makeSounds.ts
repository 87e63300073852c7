import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SoundFont2 } from 'soundfont2';
import { Note } from 'tonal';
import { WaveFile } from 'wavefile';
import {
  finishNote,
  FINISHES,
  SAMPLE_RATE,
  type Recording,
} from './sounds/finishNote';

const BOWED_NOTES = 'G3 A3 C4 E4 G4 A4 C5 E5 G5 A5 C6 E6 G6 A6 C7'.split(' ');

/**
 * The clearest take of each note; their names count octaves one lower. Above B5
 * the players disagree too much, so a lower take is transposed.
 */
const PLUCKED_TAKES = {
  G3: 'G2_v2_r2R',
  A3: 'A2_v1_r1L',
  D4: 'D3_v2_r1R',
  Gb4: 'F#3_v1_r1L',
  A4: 'A3_v1_r2L',
  C5: 'C4_v1_r1L',
  E5: 'E4_v2_r2R',
  G5: 'G4_v2_r2R',
  B5: 'B4_v2_r2R',
  E6: 'G4_v2_r2R',
  A6: 'G4_v2_r2R',
  D7: 'G4_v2_r2R',
};

const hzOf = (note: string) => Note.freq(note)!;

function save(sound: keyof typeof FINISHES, note: string, from: Recording) {
  const samples = finishNote(from, hzOf(note), FINISHES[sound]);
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '32f', samples);
  wav.toBitDepth('16');
  const folder = join(__dirname, '../assets/sounds', sound);
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, `${note}.wav`), wav.toBuffer());
  console.log(`${sound} ${note}`);
}

function makeBowed(folder: string) {
  const read = (note: string): Recording => {
    const wav = new WaveFile(readFileSync(join(folder, `${note}.wav`)));
    const { sampleRate } = wav.fmt as { sampleRate: number };
    const samples = new Float32Array(wav.getSamples());
    return { samples, sampleRate, hz: hzOf(note) };
  };
  BOWED_NOTES.forEach(note => save('bowed', note, read(note)));
  save('bowed', 'E7', read('C7'));
}

function makePlucked(soundFontFile: string) {
  const { samples } = new SoundFont2(readFileSync(soundFontFile));
  for (const [note, name] of Object.entries(PLUCKED_TAKES)) {
    const take = samples.find(
      ({ header }) => header.name === `VlnsPzz_${name}`,
    );
    if (!take) {
      throw new Error(`${soundFontFile} has no sample VlnsPzz_${name}.`);
    }
    save('pizz', note, {
      samples: new Float32Array(take.data),
      sampleRate: take.header.sampleRate,
      hz: hzOf(Note.fromMidi(take.header.originalPitch)),
    });
  }
}

const [violinFolder, soundFontFile] = process.argv.slice(2);
if (!soundFontFile) {
  console.error(
    'Usage: npm run make:sounds -- VIOLIN_FOLDER SOUNDFONT.sf2 (see docs/sound.md)',
  );
  process.exit(2);
}
makeBowed(violinFolder);
makePlucked(soundFontFile);
