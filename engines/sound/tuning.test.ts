import { range } from 'es-toolkit';
import { hzOfMidi } from '../../music/frequency';
import { centreCents, loudnessOf, peakOf } from '../../test/measureSound';
import { passSeconds, soundPorts } from '../../test/soundPorts';
import { NOTE_PEAK } from './levels';
import { NotePlayer } from './NotePlayer';

/** Every note from G3 to E7, taking the three A4s in turn. The benchmark takes all. */
const PITCHES = range(55, 101).map(midi =>
  hzOfMidi(midi, [440, 415, 466][midi % 3]),
);

afterEach(() => jest.useRealTimers());

test.each([
  { sound: 'bowed', cents: 1, decibels: 2 },
  { sound: 'pizz', cents: 3, decibels: 3.5 },
  { sound: 'synth', cents: 1, decibels: 1 },
])(
  'every $sound note is centred within $cents cents, and within $decibels dB of the rest',
  async ({ sound, cents, decibels }) => {
    const levels = [];
    for (const hz of PITCHES) {
      const ports = soundPorts();
      new NotePlayer(ports, jest.fn()).play({ hz: [hz], sound });
      await passSeconds(0);
      const samples = ports.speaker.render(0, 0.4);

      expect(Math.abs(centreCents(samples, 48000, hz))).toBeLessThan(cents);
      expect(peakOf(samples)).toBeLessThanOrEqual(NOTE_PEAK);
      levels.push(20 * Math.log10(loudnessOf(samples, 48000)));
    }
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(decibels);
  },
);
