import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { WrappingRow } from '../theme/layout';
import { Body, scaled } from '../theme/type';

/** A control beside its label, or under it when the text is large. */
export function FieldLine({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) {
  return (
    <Line role="group" aria-label={label}>
      <Name>{label}</Name>
      {children}
    </Line>
  );
}

const Line = styled(WrappingRow)`
  align-items: center;
`;

const Name = styled(Body)`
  flex: 1 1 ${({ theme }) => scaled(theme, 90)}px;
`;
