import { ChoiceField } from '../../controls/ChoiceField';
import { choicesOf } from '../../controls/Choices';
import type { EarOptions } from '../../practice/ear/questions';
import { PRO_FEATURES } from '../../practice/pro/features';
import { POSITION_CHOICES } from '../../wording/fingering';
import { useGate } from '../shared/useGate';

const KINDS = choicesOf({ notes: 'Single notes', intervals: 'Intervals' });

interface Props {
  options: EarOptions;
  onChange(options: EarOptions): void;
}

export function DrillOptions({ options, onChange }: Props) {
  const gate = useGate('ear');
  const { free } = PRO_FEATURES.ear;
  return (
    <>
      <ChoiceField
        label="Questions"
        value={options.kind}
        {...gate.choices(KINDS, free.kind, kind =>
          onChange({ ...options, kind }),
        )}
      />
      <ChoiceField
        label="Range: up to position"
        value={options.highestPosition}
        {...gate.choices(
          POSITION_CHOICES,
          free.highestPosition,
          highestPosition => onChange({ ...options, highestPosition }),
        )}
      />
    </>
  );
}
