import { memo } from 'react';
import { Figures } from '../../controls/Figures';
import { Remark } from '../../controls/Remark';
import { findingsOf } from '../../practice/takes/findings';
import type { Take } from '../../practice/takes/take';
import { Stack } from '../../theme/layout';
import { Caption } from '../../theme/type';
import { findingText } from '../../wording/findings';
import { takeFigures } from '../../wording/takeFigures';
import { leftOutText, takeTerms } from '../../wording/takes';

interface Props {
  take: Take;
  previous: Take | null;
}

/** How a take went: its figures, and what a teacher would say. */
export const TakeVerdict = memo(function Verdict({ take, previous }: Props) {
  const leftOut = leftOutText(take);
  const findings = findingsOf(take);
  const clean = findings.every(({ kind }) => kind === 'clean');
  return (
    <Stack>
      <Caption>{takeTerms(take)}</Caption>
      <Figures figures={takeFigures(take, previous)} />
      {leftOut !== '' && <Caption>{leftOut}</Caption>}
      <Remark
        icon={clean ? 'check-circle-outline' : 'lightbulb-outline'}
        color={clean ? 'inTune' : 'accent'}
        sentences={findings.map(finding => findingText(finding, take))}
      />
    </Stack>
  );
});
