import { ChoiceField } from '../../controls/ChoiceField';
import { choicesOf } from '../../controls/Choices';
import { Stepper } from '../../controls/Stepper';
import { Toggle } from '../../controls/Toggle';
import { ROUND_LIMITS, TEMPO_LIMITS } from '../../practice/exercise/setup';
import { Caption } from '../../theme/type';
import { MODE_LABELS, MODE_RULES } from '../../wording/exercises';
import type { FieldsProps } from './NoteFields';

/** How often and how fast to play them. */
export function PaceFields({ setup, change }: FieldsProps) {
  return (
    <>
      <Stepper
        label="Rounds"
        limits={ROUND_LIMITS}
        value={setup.rounds}
        onChange={rounds => change({ rounds })}
      />
      <ChoiceField
        label="Mode"
        choices={choicesOf(MODE_LABELS)}
        value={setup.mode}
        onChange={mode => change({ mode })}
      />
      <Caption>{MODE_RULES[setup.mode]}</Caption>
      {setup.mode === 'tempo' && (
        <>
          <Stepper
            label="BPM"
            limits={TEMPO_LIMITS}
            value={setup.bpm}
            onChange={bpm => change({ bpm })}
          />
          <Toggle
            label="Count-in"
            detail="One bar of four clicks"
            on={setup.countIn}
            onChange={countIn => change({ countIn })}
          />
        </>
      )}
    </>
  );
}
