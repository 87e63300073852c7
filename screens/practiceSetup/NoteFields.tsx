import { ChoiceField } from '../../controls/ChoiceField';
import { choicesOf, numberChoices } from '../../controls/Choices';
import { TonicGrid } from '../../controls/TonicGrid';
import {
  keyOf,
  OCTAVE_COUNTS,
  START_OCTAVES,
  type ExerciseSetup,
  type SetupChoices,
} from '../../practice/exercise/setup';
import {
  DIRECTION_LABELS,
  SCALE_LABELS,
  TYPE_LABELS,
} from '../../wording/exercises';

export interface FieldsProps {
  setup: ExerciseSetup;
  change(choices: Partial<SetupChoices>): void;
}

/** Which notes to play. */
export function NoteFields({ setup, change }: FieldsProps) {
  return (
    <>
      <ChoiceField
        label="Exercise"
        columns={2}
        choices={choicesOf(TYPE_LABELS)}
        value={setup.type}
        onChange={type => change({ type })}
      />
      {setup.type === 'combined' && (
        <ChoiceField
          label="Scale before the arpeggio"
          columns={2}
          choices={choicesOf(SCALE_LABELS)}
          value={setup.combinedScale}
          onChange={combinedScale => change({ combinedScale })}
        />
      )}
      <TonicGrid {...keyOf(setup)} onChange={tonic => change({ tonic })} />
      <ChoiceField
        label="Start octave"
        choices={numberChoices(START_OCTAVES)}
        value={setup.startOctave}
        onChange={startOctave => change({ startOctave })}
      />
      <ChoiceField
        label="Octave range"
        choices={numberChoices(OCTAVE_COUNTS)}
        value={setup.octaves}
        onChange={octaves => change({ octaves })}
      />
      <ChoiceField
        label="Direction"
        choices={choicesOf(DIRECTION_LABELS)}
        value={setup.direction}
        onChange={direction => change({ direction })}
      />
    </>
  );
}
