import { Platform } from 'react-native';
import type { FakeAudioSystem } from './FakeAudioSystem';

/** A native audio context, as far as its life goes: it has no nodes to sound. */
export class FakeOutput {
  state: 'suspended' | 'running' | 'closed' = 'suspended';
  readonly destination = {};
  private starting = false;
  private broken = false;

  constructor(
    readonly sampleRate: number,
    private readonly system: FakeAudioSystem,
  ) {}

  halt() {
    if (this.state === 'running') {
      this.state = 'suspended';
    }
  }

  /** As after a stream error on Android: no event, and `resume` rejects for good. */
  breakStream() {
    this.halt();
    this.broken = true;
  }

  async resume() {
    const refused = Platform.OS === 'ios' && this.system.inCall;
    if (refused || this.broken || this.starting || this.state === 'closed') {
      throw new Error('Failed to resume audio context.');
    }
    if (Platform.OS === 'ios') {
      this.state = 'running';
      return;
    }
    this.starting = true;
    setTimeout(() => {
      this.starting = false;
      this.state = 'running';
    }, 30);
  }

  async suspend() {
    this.halt();
  }

  async close() {
    this.state = 'closed';
  }
}
