import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Middle } from '../theme/layout';
import { Body, Heading } from '../theme/type';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty or failed state. */
export function Message({ icon, title, text, children }: Props) {
  return (
    <Padded>
      <Icon name={icon} color="muted" size={44} />
      <Heading $align="center" aria-live="polite">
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
