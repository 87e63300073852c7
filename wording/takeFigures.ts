import { compact } from 'es-toolkit';
import { figuresOf, isJudgedByLanding } from '../practice/takes/review';
import type { Take } from '../practice/takes/take';
import { signed, type Figure } from './figures';

function leanCaption(cents: number): string {
  if (Math.abs(cents) < 1) {
    return 'overall, centred';
  }
  return cents > 0 ? 'overall, sharp' : 'overall, flat';
}

/** The figures at the head of a review, the telling ones first. */
export function takeFigures(take: Take, previous: Take | null): Figure[] {
  const figures = figuresOf(take);
  if (figures === null) {
    return [];
  }
  // A partial take is compared with the same notes of the last one.
  const before =
    previous &&
    figuresOf({
      ...previous,
      notes: previous.notes.slice(0, take.notes.length),
    });
  const byLanding = isJudgedByLanding(take);
  return compact([
    {
      value: figures.meanCents.toFixed(1),
      caption: byLanding ? 'cents off at landing, mean' : 'cents off, mean',
    },
    {
      value: `${figures.inTune}/${take.notes.length}`,
      caption: byLanding ? 'landed in tune' : 'notes in tune',
    },
    byLanding && {
      value: (figures.meanSettleMs / 1000).toFixed(2),
      caption: 'seconds to settle, mean',
    },
    {
      value: signed(figures.leanCents, 1),
      caption: leanCaption(figures.leanCents),
    },
    before && {
      value: signed(figures.meanCents - before.meanCents, 1),
      caption: 'since last take',
    },
  ]);
}
