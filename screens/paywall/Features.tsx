import { union } from 'es-toolkit';
import { useTheme } from 'styled-components/native';
import { Icon, type IconName } from '../../controls/Icon';
import { PRO_FEATURES, type ProFeature } from '../../practice/pro/features';
import { Fill, Panel, Row } from '../../theme/layout';
import { Caption, Heading, Label } from '../../theme/type';
import { FEATURE_PASSAGES } from '../../wording/pro';

const ICONS: Record<ProFeature, IconName> = {
  practice: 'music-clef-treble',
  history: 'chart-bar',
  positions: 'violin',
  keys: 'music-accidental-sharp',
  ear: 'ear-hearing',
  intonation: 'tune',
};

/** What Pro adds, led by what the player just asked for. A short screen keeps room for the prices. */
export function Features({ wanted }: { wanted?: ProFeature }) {
  const { isCompact } = useTheme();
  const all = Object.keys(PRO_FEATURES) as ProFeature[];
  const features = wanted ? union([wanted], all) : all;
  return (
    <Panel>
      <Heading role="heading">What Pro adds</Heading>
      {features.map(feature => (
        <Row key={feature} accessible $gap={16}>
          <Icon name={ICONS[feature]} color="accent" size={24} />
          <Fill>
            <Label $color={feature === wanted ? 'accent' : 'ink'}>
              {FEATURE_PASSAGES[feature].title}
            </Label>
            {!isCompact && <Caption>{FEATURE_PASSAGES[feature].text}</Caption>}
          </Fill>
        </Row>
      ))}
    </Panel>
  );
}
