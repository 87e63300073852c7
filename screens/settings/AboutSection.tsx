import { View } from 'react-native';
import { Explainer } from '../../controls/Explainer';
import { version } from '../../package.json';
import { Body } from '../../theme/type';
import { FONT_CREDITS } from '../../wording/explanations';
import { SOUND_CREDITS } from '../../wording/soundCredits';
import { Section } from './Section';

export function AboutSection() {
  return (
    <Section title="About">
      <View>
        <Body>Truebow {version}</Body>
        <Explainer
          label="Credits"
          passages={[...SOUND_CREDITS, ...FONT_CREDITS]}
        />
      </View>
    </Section>
  );
}
