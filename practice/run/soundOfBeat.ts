import { maxBy, mean, median, sumBy } from 'es-toolkit';
import { joinStretches, partOf, type Stretch } from '../hearing/stretch';

/** How far a note may reach outside its beat. */
export const LEEWAY_SECONDS = 0.12;
/** Longer than a click rings. */
const SHORTEST_SECONDS = 0.1;
const SAME_NOTE_CENTS = 50;
/** A string left to ring soon falls below this share of its bowed level. */
const RINGING_LEVEL = 0.4;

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
  const beatSeconds = beat.to - beat.from;
  const parts = [...ended, ...(sounding ? [sounding] : [])]
    .filter(stretch => {
      const length =
        stretch === sounding
          ? beatSeconds
          : Math.min(stretch.seconds, beatSeconds);
      return (
        partOf(stretch, beat.from, beat.to).seconds >=
        Math.max(SHORTEST_SECONDS, length / 2)
      );
    })
    .map(stretch => trimToBeat(stretch, beat))
    .filter(part => !(previous && isRinging(part, previous)));
  const notes = parts.map(part =>
    parts.filter(other => isSameNote(part, other)),
  );
  const longest = maxBy(notes, note => sumBy(note, part => part.seconds));
  return longest ? joinStretches(longest) : null;
}

/** A note keeps its own start and end, unless it is held over from another beat or into one. */
function trimToBeat(stretch: Stretch, { from, to }: Beat): Stretch {
  const end = stretch.start + stretch.seconds;
  return partOf(
    stretch,
    stretch.start < from - LEEWAY_SECONDS ? from : stretch.start,
    end >= to + LEEWAY_SECONDS ? to : end,
  );
}

function isSameNote(one: Stretch, other: Stretch): boolean {
  return Math.abs(median(one.cents) - median(other.cents)) < SAME_NOTE_CENTS;
}

function isRinging(part: Stretch, previous: Stretch): boolean {
  return (
    isSameNote(part, previous) &&
    median(part.levels) < RINGING_LEVEL * mean(previous.levels)
  );
}
