import { Toggle } from '../../controls/Toggle';
import { useSettings } from '../../state/hooks';

export function HideNeedle() {
  const [{ hideNeedle }, change] = useSettings();
  return (
    <Toggle
      label="Hide needle"
      on={hideNeedle}
      onChange={on => change({ hideNeedle: on })}
    />
  );
}
