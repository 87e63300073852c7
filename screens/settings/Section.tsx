import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Heading } from '../../theme/type';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <Ruled>
      <Heading role="heading">{title}</Heading>
      {children}
    </Ruled>
  );
}

const Ruled = styled.View`
  gap: 12px;
  padding-top: 16px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.rule};
`;
