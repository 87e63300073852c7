import type { OpenString } from '../music/strings';
import type { PitchFrame } from '../pitch/frame';
import type { ScreenReader } from '../ports';
import type { Settings } from '../practice/settings';
import { Meter } from '../practice/tuner/Meter';
import { SettledReadings } from '../practice/tuner/SettledReadings';
import {
  StringTuning,
  UNTOUCHED_STRINGS,
  type Strings,
} from '../practice/tuner/StringTuning';
import { spokenReading } from '../wording/readings';
import type { Ear } from './Listener';
import { LiveDisplay } from './LiveDisplay';
import { Observable } from './Observable';

/** All that the Tuner screen makes of a frame. Its own state is that of the four strings. */
export class Tuner extends Observable<Strings> implements Ear {
  readonly display = new LiveDisplay();
  private byEar = false;
  private readonly tuning: StringTuning;
  private readonly settled = new SettledReadings();
  private meter: Meter;

  constructor(settings: Settings, private readonly screenReader: ScreenReader) {
    super(UNTOUCHED_STRINGS);
    this.tuning = new StringTuning(settings);
    this.meter = new Meter(settings, this.tuning.aim);
  }

  /** By ear the needle is hidden, so the screen reader gives nothing away either. */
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
    if (
      !this.byEar &&
      this.screenReader.isOn() &&
      this.settled.isNews(reading, frame.time)
    ) {
      this.screenReader.announce(spokenReading(reading));
    }
  }

  onBreak(): void {
    this.meter.reset();
    this.tuning.follow(null, 0);
    this.publish(this.tuning.strings);
    this.display.clear();
  }
}
