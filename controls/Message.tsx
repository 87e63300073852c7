import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Middle } from '../theme/layout';
import type { ColorName } from '../theme/palettes';
import { Body, Heading } from '../theme/type';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  color?: ColorName;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills the room with one thing to say: an empty, failed or finished state. */
export function Message({
  icon,
  color = 'muted',
  title,
  text,
  children,
}: Props) {
  return (
    <Padded>
      <Icon name={icon} color={color} size={48} />
      <Heading $align="center" accessibilityLiveRegion="polite">
        {title}
      </Heading>
      {text !== undefined && (
        <Body $align="center" $color="muted">
          {text}
        </Body>
      )}
      {children && <Actions>{children}</Actions>}
    </Padded>
  );
}

const Padded = styled(Middle)`
  padding: 8px;
`;

const Actions = styled.View`
  margin-top: 8px;
  gap: 8px;
  max-width: 100%;
`;
