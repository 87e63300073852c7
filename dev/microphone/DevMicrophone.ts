import type { Microphone, MicrophoneSink, Unsubscribe } from '../../ports';
import { BrowserMicrophone } from './BrowserMicrophone';
import { streamInRealTime } from './streamInRealTime';

/** The computer's microphone, or a sound played round and round in its place. */
export class DevMicrophone implements Microphone {
  private readonly real = new BrowserMicrophone();
  private sink: MicrophoneSink | null = null;
  private stopPlaying?: Unsubscribe;

  constructor(private played: Float32Array | null) {}

  /** From its start. A take or a run under way goes on, unless the real microphone has to open. */
  play(sound: Float32Array | null): void {
    this.played = sound;
    let position = 0;
    this.stopPlaying?.();
    if (sound === null) {
      this.sink?.onLost();
    } else if (this.sink) {
      this.stopPlaying = streamInRealTime(this.sink, buffer =>
        buffer.forEach(
          (_, index) => (buffer[index] = sound[position++ % sound.length]),
        ),
      );
    }
  }

  async hasPermission() {
    return this.played !== null || this.real.hasPermission();
  }

  requestPermission() {
    return this.real.requestPermission();
  }

  async start(sink: MicrophoneSink) {
    this.sink = sink;
    if (this.played) {
      this.play(this.played);
      return null;
    }
    return this.real.start({
      ...sink,
      onSamples: (samples, rate) =>
        this.played === null && sink.onSamples(samples, rate),
    });
  }

  stop() {
    this.sink = null;
    this.stopPlaying?.();
    return this.real.stop();
  }
}
