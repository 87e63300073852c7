import type { Finding } from '../practice/takes/findings';
import { isJudgedByLanding } from '../practice/takes/review';
import type { Take } from '../practice/takes/take';
import { centsOff, counted } from './figures';
import { writtenNote } from './notes';
import { gapText } from './takeNotes';

const about = (cents: number) =>
  `by about ${counted(Math.round(cents), 'cent')}`;

const listed = (names: string[]) =>
  `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;

/** Pitch cannot show which finger or string played a note, so no sentence names one. */
export function findingText(finding: Finding, take: Take): string {
  const was = isJudgedByLanding(take) ? 'landed' : 'was';
  const within = `${was} within ${counted(take.toleranceCents, 'cent')}`;
  switch (finding.kind) {
    case 'tuning': {
      const { times, chances, side, cents, openPitches } = finding;
      const all = times === chances ? 'Everything was' : 'Most notes were';
      return `${all} ${side} ${about(
        cents,
      )}, even the open-string pitches ${listed(
        openPitches.map(writtenNote),
      )}. Check your tuning.`;
    }
    case 'lean':
      return `${finding.times} of ${finding.chances} notes ${
        isJudgedByLanding(take) ? 'landed' : 'were'
      } ${finding.side}, ${about(finding.cents)}.`;
    case 'note': {
      const { spelling, side, times, chances, cents } = finding;
      return `${writtenNote(
        spelling,
      )} ${was} ${side} ${times} times out of ${chances}, ${about(cents)}.`;
    }
    case 'slide': {
      const slid =
        finding.side === 'flat' ? 'low and slid up' : 'high and slid down';
      return `${finding.times} of ${
        finding.chances
      } notes landed ${slid}, ${about(finding.cents)}.`;
    }
    case 'descent': {
      const more = finding.side === 'flat' ? 'flatter' : 'sharper';
      return `The same notes were ${more} coming down than going up, ${about(
        finding.cents,
      )}.`;
    }
    case 'furthest':
      return `No habit stands out. Furthest off, ${writtenNote(
        finding.spelling,
      )} ${was} ${centsOff(finding.cents)}.`;
    case 'clean':
      return `A clean take: every note ${within}.`;
    case 'cleanWithGaps':
      return `Every right note ${within}.`;
    case 'sameWrongNote':
      return `You ${gapText(finding.note, take)} ${
        finding.times
      } times out of ${finding.chances}.`;
    case 'fewRight':
      return finding.right === 0
        ? 'None of the expected notes was heard.'
        : `Only ${finding.right} of the ${take.notes.length} expected notes came through.`;
  }
}
