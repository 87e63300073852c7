import { LargeStepper } from '../../controls/LargeStepper';
import { Sheet } from '../../controls/Sheet';
import { A4_LIMITS } from '../../practice/settings';
import { useSettings } from '../../state/hooks';
import { Numeral } from '../../theme/type';
import { PureFifths } from '../shared/PureFifths';

export function A4Sheet({ onClose }: { onClose(): void }) {
  const [{ a4Hz }, change] = useSettings();
  return (
    <Sheet title="A4 reference" onClose={onClose}>
      <LargeStepper
        label="A4"
        value={a4Hz}
        limits={A4_LIMITS}
        onChange={hz => change({ a4Hz: hz })}
      >
        <Numeral $mostScale={1.2} accessibilityLiveRegion="polite">
          {a4Hz.toFixed(1)} Hz
        </Numeral>
      </LargeStepper>
      <PureFifths />
    </Sheet>
  );
}
