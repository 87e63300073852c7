import styled from 'styled-components/native';
import { Panel } from '../theme/layout';
import type { ColorName } from '../theme/palettes';
import { Body } from '../theme/type';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  color?: ColorName;
  text: string;
}

/** A sentence that deserves a panel of its own: a finding, or what went wrong. */
export function Remark({ icon, color = 'accent', text }: Props) {
  return (
    <Line aria-live="polite">
      <Icon name={icon} color={color} size={22} />
      <Body>{text}</Body>
    </Line>
  );
}

export function Problem({ text }: { text: string }) {
  return <Remark icon="alert-circle-outline" color="sharp" text={text} />;
}

const Line = styled(Panel)`
  flex-direction: row;
`;
