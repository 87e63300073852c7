import { streamInRealTime } from '../../dev/microphone/streamInRealTime';
import { SAMPLE_RATE } from '../../dev/signals';

/** Hears what a test plays, and our own speaker too, as a phone's does. */
export class FakeMicrophone {
  permitted = false;
  /** What the player answers when asked. */
  grants = true;
  prompts = 0;
  problem = null;
  /** Buffers stop, and nothing says so. */
  stalled = false;
  sink = null;
  private sound = new Float32Array();
  private stopStream;

  constructor(private readonly speaker) {}

  play(sound) {
    this.sound = sound;
  }

  async hasPermission() {
    return this.permitted;
  }

  async requestPermission() {
    this.prompts++;
    return (this.permitted = this.grants);
  }

  async start(sink) {
    if (this.sink || !this.permitted) {
      throw new Error('Started twice, or without permission.');
    }
    if (this.problem === null) {
      this.sink = sink;
      this.stalled = false;
      const onSamples = (samples, rate) =>
        this.stalled || sink.onSamples(samples, rate);
      this.stopStream = streamInRealTime({ ...sink, onSamples }, buffer =>
        this.fill(buffer),
      );
    }
    return this.problem;
  }

  async stop() {
    this.stopStream?.();
    this.sink = null;
  }

  private fill(buffer) {
    buffer.set(this.sound.subarray(0, buffer.length));
    this.sound = this.sound.subarray(buffer.length);
    if (this.speaker.leases > 0) {
      const now = this.speaker.currentTime;
      this.speaker
        .render(now - buffer.length / SAMPLE_RATE, now)
        .forEach((sample, i) => (buffer[i] += sample));
    }
  }
}
