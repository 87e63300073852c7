import type { PitchFrame } from '../pitch/frame';
import { PitchDetector } from '../pitch/PitchDetector';
import { NoteTracker, type HeardNote } from '../practice/hearing/NoteTracker';
import { readWav } from './readWav';

type PrintedFrame = Omit<PitchFrame, 'time'> & { t: number };

/** What the app would hear if the file were its microphone. */
async function analyze(path: string) {
  const frames: PrintedFrame[] = [];
  const notes: HeardNote[] = [];
  const tracker = new NoteTracker(note => notes.push(note));
  const detector = new PitchDetector(frame => {
    const { time, ...reading } = frame;
    frames.push({ t: time, ...reading });
    tracker.push(frame);
  });
  for await (const { samples, sampleRate } of readWav(path)) {
    detector.push(samples, sampleRate);
  }
  tracker.finish();
  return { file: path, frames, notes, quickNotes: tracker.quickNotes };
}

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

/** Stops at a bad file, so that line N of the output is always about file N. */
async function main(paths: string[]): Promise<void> {
  if (paths.length === 0) {
    return fail('Usage: npm run -s analyze -- FILE.wav...');
  }
  for (const path of paths) {
    try {
      console.log(JSON.stringify(await analyze(path)));
    } catch (error) {
      const reason = error instanceof Error ? error.message : error;
      return fail(`Cannot read ${path} as WAV audio: ${reason}`);
    }
  }
}

main(process.argv.slice(2));
