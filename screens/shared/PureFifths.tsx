import { Toggle } from '../../controls/Toggle';
import { useSettings } from '../../state/hooks';

export function PureFifths() {
  const [{ pureFifths }, change] = useSettings();
  return (
    <Toggle
      label="Pure fifths"
      detail="Tunes the strings as by ear: G −3.9, D −2.0 and E +2.0 cents"
      on={pureFifths}
      onChange={on => change({ pureFifths: on })}
    />
  );
}
