import styled from 'styled-components/native';
import { TOUCH_SIZE } from '../theme/layout';
import type { ColorName } from '../theme/palettes';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color = 'muted', ...touch }: Props) {
  return (
    <Square aria-label={label} {...touch}>
      <Icon name={icon} color={color} size={24} />
    </Square>
  );
}

const Square = styled(Touchable)`
  width: ${TOUCH_SIZE}px;
  height: ${TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
`;
