import styled from 'styled-components/native';
import { WrappingRow } from '../theme/layout';
import { Caption, Numeral, scaled } from '../theme/type';
import type { Figure } from '../wording/figures';

/** Large numbers, each over what it counts. */
export function Figures({ figures }: { figures: readonly Figure[] }) {
  return (
    <WrappingRow>
      {figures.map(({ value, caption }) => (
        <Cell key={caption} accessible $across={figures.length === 4 ? 2 : 3}>
          <Numeral>{value}</Numeral>
          <Caption>{caption}</Caption>
        </Cell>
      ))}
    </WrappingRow>
  );
}

const Cell = styled.View<{ $across: number }>`
  width: ${({ $across }) => 94 / $across}%;
  min-width: ${({ theme }) => scaled(theme, 84, 1.6)}px;
`;
