import { maxBy, median, sumBy } from 'es-toolkit';
import { BACKGROUND_SHARE } from '../hearing/kindOfSound';
import { endOf, joinStretches, partOf, type Stretch } from '../hearing/stretch';

/** How far a note may reach outside its beat. */
export const LEEWAY_SECONDS = 0.12;
/** Longer than a click rings. */
const SHORTEST_SECONDS = 0.1;
const SAME_NOTE_CENTS = 50;
/** A string left to ring soon falls below this share of its bowed level. */
const RINGING_SHARE = 0.4;

/** A beat as it reaches the microphone. */
interface Beat {
  from: number;
  to: number;
}

interface Heard {
  ended: readonly Stretch[];
  sounding: Stretch | null;
  /** The sound of the last beat that had one. */
  previous: Stretch | null;
}

/** The pitch that filled most of a beat, from its own start. It is chosen without knowing the expected note. */
export function soundOfBeat(
  beat: Beat,
  { ended, sounding, previous }: Heard,
): Stretch | null {
  const parts = (sounding ? [...ended, sounding] : ended)
    .filter(stretch => belongsTo(beat, stretch, stretch === sounding))
    .filter(stretch => !(previous && isAfterSound(beat, stretch, previous)))
    .map(stretch => trimTo(beat, stretch, previous))
    .filter(part => part.seconds >= SHORTEST_SECONDS);
  const notes = parts.map(part =>
    parts.filter(other => isSameNote(part, other)),
  );
  const longest = maxBy(notes, note => sumBy(note, part => part.seconds));
  return longest ? joinStretches(longest) : null;
}

/** It lies mostly in the beat, or fills most of it. One that still sounds may be the next note, come early. */
function belongsTo(
  { from, to }: Beat,
  stretch: Stretch,
  stillSounds: boolean,
): boolean {
  const { seconds, heardShare } = partOf(stretch, from, to);
  const whole = Math.min(stillSounds ? Infinity : stretch.seconds, to - from);
  return seconds >= whole / 2 && heardShare * seconds >= SHORTEST_SECONDS;
}

/** The last note left to ring, or something far softer than it. */
function isAfterSound(
  { from, to }: Beat,
  stretch: Stretch,
  previous: Stretch,
): boolean {
  const isHeldOver =
    stretch.start < from - LEEWAY_SECONDS && isSameNote(stretch, previous);
  const share =
    median(partOf(stretch, from, to).levels) / median(previous.levels);
  return share < (isHeldOver ? RINGING_SHARE : BACKGROUND_SHARE);
}

/** A note keeps its own start and end, unless it is held over from another beat or into one. */
function trimTo(
  { from, to }: Beat,
  stretch: Stretch,
  previous: Stretch | null,
): Stretch {
  const earliest = Math.max(
    from - (to - from) / 2,
    previous ? endOf(previous) : -Infinity,
  );
  const end = endOf(stretch);
  return partOf(stretch, earliest, end >= to + LEEWAY_SECONDS ? to : end);
}

function isSameNote(one: Stretch, other: Stretch): boolean {
  return Math.abs(median(one.cents) - median(other.cents)) < SAME_NOTE_CENTS;
}
