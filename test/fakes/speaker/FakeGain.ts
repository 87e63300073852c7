import type { SoundContext, SoundGain, SoundNode } from '../../../ports';
import { FakeParam } from './FakeParam';

export interface FakeInput extends SoundNode {
  /** How much of what enters here reaches the speaker. */
  levelAt(time: number): number;
}

export class FakeGain implements SoundGain, FakeInput {
  readonly gain: FakeParam;
  private output?: FakeInput;

  constructor(context: SoundContext) {
    this.gain = new FakeParam(context);
  }

  connect(output: FakeInput): void {
    this.output = output;
  }

  levelAt(time: number): number {
    return this.gain.valueAt(time) * (this.output?.levelAt(time) ?? 0);
  }
}
