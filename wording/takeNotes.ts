import { Note } from 'tonal';
import { spellStray } from '../music/key';
import { keyOf } from '../practice/exercise/setup';
import {
  isJudgedByLanding,
  judgedCents,
  semitonesOff,
} from '../practice/takes/review';
import type { Take, TakeHeader, TakeNote } from '../practice/takes/take';
import { wholeCents } from '../practice/verdict';
import { centsOff, counted, dotted, seconds, signed } from './figures';
import { aloud, writtenNote } from './notes';

/** "missed", "skipped" or "played F for F♯", with octaves where names alone would mislead. */
export function gapText(note: TakeNote, take: TakeHeader): string {
  if (note.measuredHz === null) {
    return note.outcome;
  }
  const semitones = semitonesOff(note);
  const [played, expected] = [
    spellStray(
      note.targetMidi + semitones,
      note.spelling,
      take.setup && keyOf(take.setup),
    ),
    note.spelling,
  ].map(name =>
    writtenNote(Math.abs(semitones) < 6 ? Note.pitchClass(name) : name),
  );
  return `played ${played} for ${expected}`;
}

/** "Landed −27 · settled in 0.20 s", over "Vibrato 18 cents at 5.8 Hz". */
export function noteStory({
  landingCents,
  settleMs,
  vibratoCents,
  vibratoHz,
}: TakeNote): string {
  const landing = dotted(
    landingCents !== null && `Landed ${signed(landingCents)}`,
    settleMs ? `settled in ${seconds(settleMs)}` : null,
  );
  const vibrato =
    vibratoCents === null || vibratoHz === null
      ? 'No vibrato'
      : `Vibrato ${counted(
          Math.round(vibratoCents),
          'cent',
        )} at ${vibratoHz.toFixed(1)} Hz`;
  return `${landing}\n${vibrato}`;
}

/** "Last take −20 · now 6 cents closer". */
export function noteChangeText(
  note: TakeNote,
  take: TakeHeader,
  previous: Take,
): string {
  const earlier = previous.notes[note.index];
  const [now, then] = [judgedCents(note, take), judgedCents(earlier, previous)];
  if (then === null) {
    return `Last take: ${gapText(earlier, previous)}`;
  }
  const gain =
    now === null ? 0 : Math.abs(wholeCents(then)) - Math.abs(wholeCents(now));
  return dotted(
    `Last take ${signed(then)}`,
    gain !== 0 &&
      `now ${counted(Math.abs(gain), 'cent')} ${
        gain > 0 ? 'closer' : 'further off'
      }`,
  );
}

function spokenOutcome(note: TakeNote, take: TakeHeader): string {
  const cents = judgedCents(note, take);
  const landed = isJudgedByLanding(take) ? 'landed ' : '';
  return aloud(
    dotted(
      writtenNote(note.spelling),
      cents === null ? gapText(note, take) : landed + centsOff(cents),
    ),
  );
}

/** "Note 3, F sharp 4, 14 cents flat". */
export function spokenChartNote(note: TakeNote, take: TakeHeader): string {
  return `Note ${note.index + 1}, ${spokenOutcome(note, take)}`;
}

export function spokenTableNote(note: TakeNote, take: TakeHeader): string {
  const measured =
    note.measuredHz === null ? '' : `, measured ${note.measuredHz.toFixed(1)}`;
  return `${spokenOutcome(note, take)}, target ${note.targetHz.toFixed(
    1,
  )} hertz${measured}`;
}
