import styled from 'styled-components/native';

/** Decoration for a count that is also written out. */
export function Progress({ share }: { share: number }) {
  return (
    <Track aria-hidden>
      <Done style={{ width: `${100 * share}%` }} />
    </Track>
  );
}

const Track = styled.View`
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.rule};
`;

const Done = styled(Track)`
  background-color: ${({ theme }) => theme.accent};
`;
