import type { OpenString } from '../music/strings';
import type { PitchFrame } from '../pitch/frame';
import type { ScreenReader } from '../ports';
import type { Settings } from '../practice/settings';
import { Meter } from '../practice/tuner/Meter';
import {
  StringTuning,
  UNTOUCHED_STRINGS,
  type Strings,
} from '../practice/tuner/StringTuning';
import type { Ear } from './Listener';
import { LiveDisplay } from './LiveDisplay';
import { Observable } from './Observable';
import { ReadingAnnouncer } from './ReadingAnnouncer';

/** All that the Tuner screen makes of a frame. Its own state is that of the four strings. */
export class Tuner extends Observable<Strings> implements Ear {
  readonly display = new LiveDisplay();
  private byEar = false;
  private readonly tuning: StringTuning;
  private readonly announcer: ReadingAnnouncer;
  private meter: Meter;

  constructor(settings: Settings, screenReader: ScreenReader) {
    super(UNTOUCHED_STRINGS);
    this.announcer = new ReadingAnnouncer(screenReader, () => this.byEar);
    this.tuning = new StringTuning(settings);
    this.meter = new Meter(settings, this.tuning.aim);
  }

  configure(settings: Settings, byEar = false): void {
    this.byEar = byEar;
    this.tuning.configure(settings);
    this.meter = new Meter(settings, this.tuning.aim);
    this.publish(this.tuning.strings);
  }

  choose(string: OpenString | null): void {
    this.tuning.choose(string);
    this.publish(this.tuning.strings);
  }

  onFrame(frame: PitchFrame): void {
    this.meter.push(frame);
    const { reading } = this.meter;
    this.tuning.follow(reading, frame.time);
    this.publish(this.tuning.strings);
    this.display.show(this.meter, frame.time);
    this.announcer.follow(reading, frame.time);
  }

  onBreak(): void {
    this.meter.reset();
    this.tuning.follow(null, 0);
    this.publish(this.tuning.strings);
    this.display.clear();
  }
}
