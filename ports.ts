import type { Entitlement, ProductType } from './practice/pro/entitlement';
import type { Settings } from './practice/settings';

export type Unsubscribe = () => void;

/** Everything outside the app. An entry point builds these and hands them to `<App>`. */
export interface Ports {
  microphone: Microphone;
  speaker: Speaker;
  openDatabase(): Promise<Database>;
  preferences: Preferences;
  billing: Billing;
  foreground: Foreground;
  screenReader: ScreenReader;
  textSize: TextSize;
  /** Has the system's own bars and dialogs follow the chosen theme. */
  shareTheme(theme: Settings['theme']): void;
  keepAwake(on: boolean): void;
  openSystemSettings(): void;
  hideSplash(): void;
}

export type MicrophoneProblem = 'denied' | 'missing' | 'busy';

export interface MicrophoneSink {
  /** The samples are mono, and valid only during the call. */
  onSamples(samples: Float32Array, sampleRate: number): void;
  /** The stream broke, and only a stop and a start bring it back. */
  onLost(): void;
}

export interface Microphone {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts where the system still allows it, and says whether we may listen. */
  requestPermission(): Promise<boolean>;
  /** Resolves with what stood in the way, or with null once it is open. */
  start(sink: MicrophoneSink): Promise<MicrophoneProblem | null>;
  stop(): Promise<void>;
}

/**
 * `restarted`: the audio engine started again, as on iOS whenever the microphone
 * opens or closes. Its clock may have stood still, and booked sounds may be lost.
 * `interrupted`: a call or another app took the sound away.
 */
export type SpeakerEvent = 'restarted' | 'interrupted';

/** What importing a sound file gives: a number from Metro, an address from Vite. */
export type SoundAsset = number | string;

export interface SpeakerLease {
  /** Running. It may be another one, at another rate, than the last lease had. */
  context: SoundContext;
  /** Decodes at the context's own rate. */
  decode(asset: SoundAsset): Promise<SoundBuffer>;
  /** Shortly after the last release the output rests and other apps get the sound back. */
  release(): void;
}

export interface Speaker {
  /** Rejects when there is no output to be had. */
  acquire(): Promise<SpeakerLease>;
  subscribe(listener: (event: SpeakerEvent) => void): Unsubscribe;
}

/** The part of Web Audio that browsers and react-native-audio-api share. */
export interface SoundContext {
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly destination: SoundNode;
  createBuffer(channels: number, length: number, rate: number): SoundBuffer;
  createBufferSource(): SoundSource;
  createGain(): SoundGain;
}

export interface SoundBuffer {
  readonly duration: number;
  readonly length: number;
  readonly sampleRate: number;
  getChannelData(channel: number): Float32Array;
}

export interface SoundNode {
  connect(destination: SoundNode): unknown;
}

export interface SoundParam {
  value: number;
  setValueAtTime(value: number, time: number): unknown;
  linearRampToValueAtTime(value: number, time: number): unknown;
}

export interface SoundGain extends SoundNode {
  readonly gain: SoundParam;
}

export interface SoundSource extends SoundNode {
  buffer: SoundBuffer | null;
  loop: boolean;
  readonly playbackRate: SoundParam;
  start(when: number): void;
  stop(when: number): void;
}

export type SqlValue = number | string | null;
export type SqlRow = Record<string, SqlValue>;

/** One statement. With rows of parameters it runs once for each; the list is never empty. */
export type SqlCommand = [sql: string] | [sql: string, rows: SqlValue[][]];

export interface Database {
  /** One statement, beginning with SELECT. It does not wait for a write under way. */
  read(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  /** All of the commands or none of them. The batch is never empty. */
  write(commands: SqlCommand[]): Promise<void>;
}

export interface Preferences {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Offering {
  productType: ProductType;
  /** As the store words it, currency included. */
  price: string;
}

export interface Billing {
  getOfferings(): Promise<Offering[]>;
  purchase(productType: ProductType): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openManageSubscription(): Promise<void>;
}

export interface Foreground {
  /** Stays true under a system dialog, such as the permission prompt on iOS. */
  isActive(): boolean;
  subscribe(listener: (active: boolean) => void): Unsubscribe;
}

export interface ScreenReader {
  isOn(): boolean;
  announce(text: string): void;
}

export interface TextSize {
  /** The system's text size, where 1 is the default. */
  scale(): number;
  subscribe(listener: () => void): Unsubscribe;
}
