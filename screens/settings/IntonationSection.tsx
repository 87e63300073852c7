import { View } from 'react-native';
import { ChoiceField } from '../../controls/ChoiceField';
import { choicesOf } from '../../controls/Choices';
import { Explainer } from '../../controls/Explainer';
import { PRO_FEATURES } from '../../practice/pro/features';
import { useSettings } from '../../state/hooks';
import { TEMPERAMENT_PASSAGES } from '../../wording/explanations';
import { SMOOTHING_LABELS, TEMPERAMENT_LABELS } from '../../wording/settings';
import { ToleranceStepper } from '../shared/ToleranceStepper';
import { useGate } from '../shared/useGate';
import { Section } from './Section';

export function IntonationSection() {
  const [settings, change] = useSettings();
  const gate = useGate('intonation');
  const { free } = PRO_FEATURES.intonation;
  return (
    <Section title="Intonation">
      <ToleranceStepper />
      <ChoiceField
        label="Needle smoothing"
        value={settings.smoothing}
        {...gate.choices(
          choicesOf(SMOOTHING_LABELS),
          free.smoothing,
          smoothing => change({ smoothing }),
        )}
      />
      <View>
        <ChoiceField
          label="Temperament"
          columns={2}
          value={settings.temperament}
          {...gate.choices(
            choicesOf(TEMPERAMENT_LABELS),
            free.temperament,
            temperament => change({ temperament }),
          )}
        />
        <Explainer label="About temperaments" passages={TEMPERAMENT_PASSAGES} />
      </View>
    </Section>
  );
}
