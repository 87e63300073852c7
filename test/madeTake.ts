import { Note } from 'tonal';
import { shiftByCents } from '../music/frequency';
import { exerciseNote, unplayedNote } from '../practice/takes/takeNote';

/** `madeTake('D4 F#4:-15 A4:2:-20 B4:missed')`: each note, its cents, and where it landed. */
export function madeTake(played, header = {}) {
  const notes = played.split(' ').map((word, index) => {
    const [spelling, cents = 0, landing = cents] = word.split(':');
    const { midi, freq } = Note.get(spelling);
    const step = { round: 1, spelling, midi, targetsHz: [freq] };
    const timing = { startMs: 1000 * index, durationMs: 900 };
    const heard = {
      ...timing,
      measuredHz: shiftByCents(freq, Number(cents)),
      landingHz: shiftByCents(freq, Number(landing)),
      settleMs: landing === cents ? 0 : 200,
      clarity: 1,
      vibrato: null,
      contour: [0, 0],
    };
    return cents === 'missed'
      ? unplayedNote({ ...timing, outcome: cents }, index, step)
      : exerciseNote(heard, index, step);
  });
  return {
    id: 'made',
    createdAt: new Date().toISOString(),
    source: 'tuner',
    setup: null,
    a4Hz: 440,
    toleranceCents: 5,
    temperament: 'equal',
    status: 'complete',
    quickNotes: 0,
    notes,
    ...header,
  };
}
