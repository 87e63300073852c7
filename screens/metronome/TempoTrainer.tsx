import { Stepper } from '../../controls/Stepper';
import {
  BAR_COUNT_LIMITS,
  BPM_LIMITS,
  TRAINER_STEP_LIMITS,
} from '../../practice/metronome/settings';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { trainerChanged } from '../../state/metronome';
import { counted, signed } from '../../wording/figures';
import { OptionPanel } from './OptionPanel';

const FIELDS = [
  ['startBpm', 'Start BPM', BPM_LIMITS],
  ['endBpm', 'End BPM', BPM_LIMITS],
  ['step', 'Step', TRAINER_STEP_LIMITS],
  ['barsPerStep', 'Bars per step', BAR_COUNT_LIMITS],
] as const;

export function TempoTrainer() {
  const dispatch = useAppDispatch();
  const trainer = useAppSelector(state => state.metronome.trainer);
  const { startBpm, endBpm, step, barsPerStep } = trainer;
  const every = barsPerStep === 1 ? 'bar' : counted(barsPerStep, 'bar');
  return (
    <OptionPanel
      label="Tempo Trainer"
      detail={`${startBpm} to ${endBpm}, ${signed(
        endBpm < startBpm ? -step : step,
      )} every ${every}`}
      on={trainer.enabled}
      onChange={enabled => dispatch(trainerChanged({ enabled }))}
    >
      {FIELDS.map(([field, label, limits]) => (
        <Stepper
          key={field}
          label={label}
          limits={limits}
          value={trainer[field]}
          onChange={value => dispatch(trainerChanged({ [field]: value }))}
        />
      ))}
    </OptionPanel>
  );
}
