import { union } from 'es-toolkit';
import { Icon, type IconName } from '../../controls/Icon';
import { PRO_FEATURES, type ProFeature } from '../../practice/pro/features';
import { Fill, Panel, Row } from '../../theme/layout';
import { Caption, Label } from '../../theme/type';
import { FEATURE_PASSAGES } from '../../wording/pro';

const ICONS: Record<ProFeature, IconName> = {
  practice: 'music-clef-treble',
  history: 'chart-bar',
  positions: 'violin',
  keys: 'music-accidental-sharp',
  ear: 'ear-hearing',
  intonation: 'tune',
};

/** What Pro adds, led by what the player just asked for. */
export function Features({ wanted }: { wanted?: ProFeature }) {
  const all = Object.keys(PRO_FEATURES) as ProFeature[];
  const features = wanted ? union([wanted], all) : all;
  return (
    <Panel>
      {features.map(feature => (
        <Row key={feature} accessible $gap={16}>
          <Icon name={ICONS[feature]} color="accent" size={24} />
          <Fill>
            <Label $color={feature === wanted ? 'accent' : 'ink'}>
              {FEATURE_PASSAGES[feature].title}
            </Label>
            <Caption>{FEATURE_PASSAGES[feature].text}</Caption>
          </Fill>
        </Row>
      ))}
    </Panel>
  );
}
