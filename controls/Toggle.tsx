import styled from 'styled-components/native';
import { Fill, TOUCH_SIZE } from '../theme/layout';
import { Caption, Label } from '../theme/type';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  detail?: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, detail, on, onChange }: ToggleProps) {
  return (
    <Line
      role="switch"
      aria-label={label}
      aria-checked={on}
      accessibilityHint={detail}
      onPress={() => onChange(!on)}
    >
      <Fill>
        <Label>{label}</Label>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </Fill>
      <Track $on={on}>
        <Thumb />
      </Track>
    </Line>
  );
}

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: ${TOUCH_SIZE}px;
`;

const Track = styled.View<{ $on: boolean }>`
  width: 44px;
  padding: 3px;
  border-radius: 13px;
  align-items: ${({ $on }) => ($on ? 'flex-end' : 'flex-start')};
  background-color: ${({ theme, $on }) => ($on ? theme.accent : theme.outline)};
`;

const Thumb = styled.View`
  width: 20px;
  height: 20px;
  border-radius: 10px;
  background-color: ${({ theme }) => theme.ground};
`;
