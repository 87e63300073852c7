import { Stepper } from '../../controls/Stepper';
import { BAR_COUNT_LIMITS } from '../../practice/metronome/settings';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { quietChanged } from '../../state/metronome';
import { counted } from '../../wording/figures';
import { OptionPanel } from './OptionPanel';

export function QuietCount() {
  const dispatch = useAppDispatch();
  const quiet = useAppSelector(state => state.metronome.quiet);
  return (
    <OptionPanel
      label="Quiet Count"
      detail={`${counted(quiet.playBars, 'bar')} audible, ${
        quiet.silentBars
      } silent`}
      on={quiet.enabled}
      onChange={enabled => dispatch(quietChanged({ enabled }))}
    >
      <Stepper
        label="Audible bars"
        limits={BAR_COUNT_LIMITS}
        value={quiet.playBars}
        onChange={playBars => dispatch(quietChanged({ playBars }))}
      />
      <Stepper
        label="Silent bars"
        limits={BAR_COUNT_LIMITS}
        value={quiet.silentBars}
        onChange={silentBars => dispatch(quietChanged({ silentBars }))}
      />
    </OptionPanel>
  );
}
