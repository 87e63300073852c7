import type { Tuner } from '../../engines/Tuner';
import type { Settings } from '../../practice/settings';
import { useEnginePart } from '../../state/hooks';
import { Gauge } from '../shared/Gauge';
import { TunerReadout } from './TunerReadout';

export function TunerGauge({
  tuner,
  settings,
}: {
  tuner: Tuner;
  settings: Settings;
}) {
  const chosen = useEnginePart(tuner, strings => strings.chosen);
  const band = useEnginePart(
    tuner.display,
    ({ reading }) => (reading?.target ?? settings).toleranceCents,
  );
  return (
    <Gauge
      display={tuner.display}
      toleranceCents={band}
      smoothing={settings.smoothing}
    >
      {size => (
        <TunerReadout display={tuner.display} chosen={chosen} size={size} />
      )}
    </Gauge>
  );
}
