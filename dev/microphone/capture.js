/* global AudioWorkletProcessor, registerProcessor */
const BUFFER_LENGTH = 512;

/** Hands the microphone's samples to the main thread, in buffers as short as a phone's. */
class Capture extends AudioWorkletProcessor {
  buffer = new Float32Array(BUFFER_LENGTH);
  filled = 0;

  process([[samples = []]]) {
    this.buffer.set(samples, this.filled);
    this.filled += samples.length;
    if (this.filled === BUFFER_LENGTH) {
      this.port.postMessage(this.buffer);
      this.filled = 0;
    }
    return true;
  }
}

registerProcessor('capture', Capture);
