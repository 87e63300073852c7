import type {
  Microphone,
  MicrophoneProblem,
  MicrophoneSink,
} from '../../ports';
import captureUrl from './capture.js?url&no-inline';

// Each of these would take a held violin note for noise and turn it down.
const UNPROCESSED = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

const PROBLEMS: Record<string, MicrophoneProblem> = {
  NotAllowedError: 'denied',
  NotFoundError: 'missing',
};

function openStream(): Promise<MediaStream | MicrophoneProblem> {
  return navigator.mediaDevices
    .getUserMedia({ audio: UNPROCESSED })
    .catch((error: Error) => PROBLEMS[error.name] ?? 'busy');
}

const closeStream = (stream?: MediaStream) =>
  stream?.getTracks().forEach(track => track.stop());

export class BrowserMicrophone implements Microphone {
  /** A browser may allow this visit and still report that it would prompt. */
  private allowedThisVisit = false;
  private stream?: MediaStream;
  private context?: AudioContext;

  async hasPermission(): Promise<boolean> {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'granted' || this.allowedThisVisit;
  }

  async requestPermission(): Promise<boolean> {
    const stream = await openStream();
    if (stream instanceof MediaStream) {
      closeStream(stream);
    }
    this.allowedThisVisit = stream !== 'denied';
    return this.allowedThisVisit;
  }

  async start(sink: MicrophoneSink): Promise<MicrophoneProblem | null> {
    const stream = await openStream();
    if (typeof stream === 'string') {
      return stream;
    }
    this.stream = stream;
    const context = (this.context = new AudioContext());
    await context.audioWorklet.addModule(captureUrl);
    const capture = new AudioWorkletNode(context, 'capture', {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    capture.port.onmessage = ({ data }) =>
      sink.onSamples(data, context.sampleRate);
    context.createMediaStreamSource(stream).connect(capture);
    stream.getAudioTracks()[0].onended = () => sink.onLost();
    return null;
  }

  async stop(): Promise<void> {
    const { stream, context } = this;
    this.stream = this.context = undefined;
    closeStream(stream);
    await context?.close();
  }
}
