import { mapValues, minBy } from 'es-toolkit';
import { Note } from 'tonal';
import { centsFrom } from '../../music/frequency';
import type { SoundAsset, SoundBuffer, SpeakerLease } from '../../ports';
import { bowed } from './recordings/bowed';
import { pizz } from './recordings/pizz';
import type { Tone } from './Voice';

/** Each file holds the note of its name, tuned to A4 = 440. */
const RECORDINGS = mapValues({ bowed, pizz }, files =>
  Object.entries(files).map(([note, asset]) => ({
    hz: Note.freq(note)!,
    asset,
  })),
);

type RecordedSound = keyof typeof RECORDINGS;

/** Decodes each recording once, or again when the output's rate has changed. */
export class RecordingBank {
  private readonly buffers = new Map<SoundAsset, SoundBuffer>();

  /** One at a time, which leaves the JS thread to the tuner in between. */
  async loadAll(lease: SpeakerLease, sound: RecordedSound): Promise<void> {
    for (const { asset } of RECORDINGS[sound]) {
      await this.load(lease, asset);
    }
  }

  /** The nearest recording, retuned. */
  async toneAt(
    lease: SpeakerLease,
    sound: RecordedSound,
    hz: number,
  ): Promise<Tone> {
    const nearest = minBy(RECORDINGS[sound], recording =>
      Math.abs(centsFrom(recording.hz, hz)),
    )!;
    const buffer = await this.load(lease, nearest.asset);
    return { buffer, rate: hz / nearest.hz, loop: false };
  }

  private async load(lease: SpeakerLease, asset: SoundAsset) {
    let buffer = this.buffers.get(asset);
    if (buffer?.sampleRate !== lease.context.sampleRate) {
      buffer = await lease.decode(asset);
      this.buffers.set(asset, buffer);
    }
    return buffer;
  }
}
