import { Stepper } from '../../controls/Stepper';
import { TOLERANCE_LIMITS } from '../../practice/settings';
import { useSettings } from '../../state/hooks';
import { useGate } from './useGate';

export function ToleranceStepper() {
  const [settings, change] = useSettings();
  const gate = useGate('intonation');
  return (
    <Stepper
      label="In-tune tolerance"
      unit="cents"
      value={settings.toleranceCents}
      limits={TOLERANCE_LIMITS}
      locked={gate.locked}
      onChange={toleranceCents => gate.pass(() => change({ toleranceCents }))}
    />
  );
}
