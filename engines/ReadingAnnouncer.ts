import type { ScreenReader } from '../ports';
import type { Reading } from '../practice/tuner/Meter';
import { SettledReadings } from '../practice/tuner/SettledReadings';
import { spokenReading } from '../wording/readings';

/** The needle, for a player who uses a screen reader. */
export class ReadingAnnouncer {
  private readonly settled = new SettledReadings();

  constructor(
    private readonly screenReader: ScreenReader,
    /** With the needle hidden, the voice gives nothing away either. */
    private readonly isByEar: () => boolean,
  ) {}

  follow(reading: Reading | null, time: number): void {
    if (
      this.screenReader.isOn() &&
      !this.isByEar() &&
      this.settled.isNews(reading, time)
    ) {
      this.screenReader.announce(spokenReading(reading));
    }
  }
}
