import { outcomeCounts } from '../practice/takes/review';
import type { TakeSummary } from '../practice/takes/summary';
import type { Take, TakeHeader } from '../practice/takes/take';
import { dateAndTime } from './dates';
import { exerciseTerms, exerciseTitle } from './exercises';
import { counted, dotted } from './figures';
import { aloud } from './notes';
import { TEMPERAMENT_LABELS } from './settings';

export function takeTitle({ setup }: TakeHeader): string {
  return setup ? exerciseTitle(setup) : 'Tuner take';
}

/** "Today 17:42 · 1 octave · 2 rounds · 60 BPM". */
export function takeTerms({ createdAt, setup, status }: TakeHeader): string {
  return dotted(
    dateAndTime(createdAt),
    setup && exerciseTerms(setup),
    status === 'partial' && status,
  );
}

/** "5 Jan 18:30 · 16 notes · partial". */
export function summaryLine({
  createdAt,
  noteCount,
  status,
}: TakeSummary): string {
  return dotted(
    dateAndTime(createdAt),
    counted(noteCount, 'note'),
    status === 'partial' && status,
  );
}

export function spokenSummary(take: TakeSummary): string {
  const mean =
    take.meanCents !== null && `mean ${take.meanCents.toFixed(1)} cents off`;
  return aloud(dotted(takeTitle(take), summaryLine(take), mean));
}

/** "A4 = 440 Hz · Equal temperament · in tune within 5 cents". */
export function takeStandard({
  a4Hz,
  temperament,
  toleranceCents,
}: TakeHeader): string {
  return dotted(
    `A4 = ${a4Hz} Hz`,
    `${TEMPERAMENT_LABELS[temperament]} temperament`,
    `in tune within ${counted(toleranceCents, 'cent')}`,
  );
}

export function tooQuickText(quickNotes: number): string {
  return `${counted(quickNotes, 'note')} ${
    quickNotes === 1 ? 'was' : 'were'
  } too quick to judge.`;
}

/** What the figures leave out, or nothing. */
export function leftOutText(take: Take): string {
  const counts = outcomeCounts(take);
  const gaps = (['wrong', 'missed', 'skipped'] as const)
    .filter(outcome => counts[outcome])
    .map(outcome => `${counts[outcome]} ${outcome}`);
  if (gaps.length > 0) {
    return `${gaps.join(', ')}: left out of the mean.`;
  }
  return take.quickNotes > 0 ? tooQuickText(take.quickNotes) : '';
}
