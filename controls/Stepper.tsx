import styled from 'styled-components/native';
import { Row } from '../theme/layout';
import { Heading, Legend, scaled } from '../theme/type';
import { FieldLine } from './FieldLine';
import { StepButton, type NumberProps } from './StepButton';

interface Props extends NumberProps {
  unit?: string;
  locked?: boolean;
}

export function Stepper({ unit, ...step }: Props) {
  return (
    <FieldLine label={step.label}>
      <Row $gap={4}>
        <StepButton {...step} direction={-1} />
        <Value accessible aria-live="polite">
          <Heading>{step.value}</Heading>
          {unit !== undefined && <Legend>{unit}</Legend>}
        </Value>
        <StepButton {...step} direction={1} />
      </Row>
    </FieldLine>
  );
}

const Value = styled.View`
  align-items: center;
  min-width: ${({ theme }) => scaled(theme, 60, 1.5)}px;
`;
