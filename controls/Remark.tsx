import styled from 'styled-components/native';
import { Panel, Stack } from '../theme/layout';
import type { ColorName } from '../theme/palettes';
import { Body } from '../theme/type';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  color?: ColorName;
  sentences: readonly string[];
}

/** What deserves a panel of its own: findings, or what went wrong. */
export function Remark({ icon, color = 'accent', sentences }: Props) {
  return (
    <Panel aria-live="polite">
      {sentences.map(sentence => (
        <Line key={sentence}>
          <Icon name={icon} color={color} size={22} />
          <Body>{sentence}</Body>
        </Line>
      ))}
    </Panel>
  );
}

export function Problem({ text }: { text: string }) {
  return (
    <Remark icon="alert-circle-outline" color="sharp" sentences={[text]} />
  );
}

const Line = styled(Stack)`
  flex-direction: row;
`;
