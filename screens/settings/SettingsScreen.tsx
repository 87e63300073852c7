import { ChoiceField } from '../../controls/ChoiceField';
import { choicesOf } from '../../controls/Choices';
import { Page } from '../../controls/Page';
import { Stepper } from '../../controls/Stepper';
import { A4_LIMITS } from '../../practice/settings';
import { useSettings } from '../../state/hooks';
import { SOUND_LABELS, THEME_LABELS } from '../../wording/settings';
import { PureFifths } from '../shared/PureFifths';
import { Screen } from '../shared/Screen';
import { AboutSection } from './AboutSection';
import { DataSection } from './DataSection';
import { IntonationSection } from './IntonationSection';
import { ProSection } from './ProSection';
import { Section } from './Section';

export function SettingsScreen() {
  const [settings, change] = useSettings();
  return (
    <Screen title="Settings">
      <Page gap={16}>
        <Section title="Tuning">
          <Stepper
            label="A4"
            unit="Hz"
            value={settings.a4Hz}
            limits={A4_LIMITS}
            onChange={a4Hz => change({ a4Hz })}
          />
          <PureFifths />
        </Section>
        <IntonationSection />
        <Section title="Sound and look">
          <ChoiceField
            label="Default sound"
            choices={choicesOf(SOUND_LABELS)}
            value={settings.sound}
            onChange={sound => change({ sound })}
          />
          <ChoiceField
            label="Theme"
            choices={choicesOf(THEME_LABELS)}
            value={settings.theme}
            onChange={theme => change({ theme })}
          />
        </Section>
        <ProSection />
        <DataSection />
        <AboutSection />
      </Page>
    </Screen>
  );
}
