import styled from 'styled-components/native';
import { CentsBar, type BarScale } from '../../controls/CentsBar';
import type { Lean } from '../../practice/takes/tendencies';

/** A ring stands where there is too little evidence, so that it is not read as in tune. */
export function LeanBar({ lean, scale }: { lean: Lean; scale: BarScale }) {
  return (
    <Slot>
      <CentsBar scale={scale} cents={lean.cents} />
      {lean.cents === null && <Ring />}
    </Slot>
  );
}

const Slot = styled.View`
  align-self: stretch;
  align-items: center;
  justify-content: center;
`;

const Ring = styled.View`
  position: absolute;
  width: 8px;
  height: 8px;
  border-radius: 4px;
  border: 1.5px solid ${({ theme }) => theme.muted};
`;
