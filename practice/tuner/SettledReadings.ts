import { verdictOfReading, type Reading } from './Meter';

/** Speech never holds a pitch so still for so long. */
const SETTLED_SECONDS = 0.5;
const SAME_CENTS = 2;
/** An announcement takes about this long, and the microphone hears it. */
const SPEAKING_SECONDS = 1.5;

function isSame(reading: Reading, other: Reading | null): boolean {
  return (
    other !== null &&
    reading.target.midi === other.target.midi &&
    Math.abs(reading.cents - other.cents) < SAME_CENTS
  );
}

/** Picks the readings worth saying aloud: settled, and not what was said last. */
export class SettledReadings {
  private settling: Reading | null = null;
  private settlingSince = 0;
  private said: Reading | null = null;
  private speakingUntil = 0;

  isNews(reading: Reading | null, time: number): reading is Reading {
    if (
      reading === null ||
      time < this.speakingUntil ||
      !isSame(reading, this.settling)
    ) {
      this.settling = reading;
      this.settlingSince = time;
      return false;
    }
    const saidAlready =
      this.said !== null &&
      isSame(reading, this.said) &&
      verdictOfReading(reading) === verdictOfReading(this.said);
    if (saidAlready || time - this.settlingSince < SETTLED_SECONDS) {
      return false;
    }
    this.said = reading;
    this.speakingUntil = time + SPEAKING_SECONDS;
    return true;
  }
}
