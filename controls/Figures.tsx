import styled from 'styled-components/native';
import { WrappingRow } from '../theme/layout';
import { Caption, Numeral, scaled } from '../theme/type';
import type { Figure } from '../wording/figures';

const LONGEST_IN_THREES = 5;

/** Large numbers, each over what it counts. */
export function Figures({ figures }: { figures: readonly Figure[] }) {
  const inTwos =
    figures.length === 4 ||
    figures.some(({ value }) => value.length > LONGEST_IN_THREES);
  return (
    <WrappingRow>
      {figures.map(({ value, caption }) => (
        <Cell key={caption} accessible $across={inTwos ? 2 : 3}>
          <Numeral
            $mostScale={value.length > LONGEST_IN_THREES ? 1 : undefined}
          >
            {value}
          </Numeral>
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
