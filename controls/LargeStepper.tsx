import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Middle, Row } from '../theme/layout';
import { NumberSlider } from './NumberSlider';
import { StepButton, type NumberProps } from './StepButton';

/** A screen's main number, shown by `children` between minus and plus, over a slider. */
export function LargeStepper({
  children,
  ...number
}: NumberProps & { children: ReactNode }) {
  return (
    <View>
      <Row $gap={0}>
        <StepButton {...number} direction={-1} />
        <Middle accessible $gap={0}>
          {children}
        </Middle>
        <StepButton {...number} direction={1} />
      </Row>
      <NumberSlider {...number} />
    </View>
  );
}
