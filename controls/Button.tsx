import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { RADIUS, TOUCH_SIZE } from '../theme/layout';
import type { ColorName } from '../theme/palettes';
import { Heading, Label } from '../theme/type';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label?: string;
  icon?: IconName;
  /** Colours the outline and the label: the accent for a main action, red for danger. */
  tone?: 'accent' | 'sharp';
  large?: boolean;
  selected?: boolean;
  /** Shows the lock. The press still goes through, and opens the Paywall. */
  locked?: boolean;
  /** Shares its row with its neighbours, and is never narrower than this. */
  share?: number;
  children?: ReactNode;
}

export function Button({
  label,
  icon,
  tone,
  large = false,
  selected = false,
  locked = false,
  share,
  children,
  'aria-label': name = label,
  ...touch
}: ButtonProps) {
  const { isCompact } = useTheme();
  const crowded =
    label === undefined ||
    touch.role === 'radio' ||
    (isCompact && share !== undefined);
  const Words = large ? Heading : Label;
  return (
    <Outline
      {...touch}
      aria-label={locked ? `${name}, needs Pro` : name}
      $edge={tone ?? (selected ? 'accent' : 'outline')}
      $large={large}
      $selected={selected}
      $share={share}
    >
      {icon && <Icon name={icon} color={tone} size={large ? 24 : 20} />}
      {label !== undefined && (
        <Words
          $color={tone}
          $align="center"
          $mostScale={isCompact || large ? 1.2 : 1.5}
        >
          {label}
        </Words>
      )}
      {children}
      {locked && <Lock inCorner={crowded} />}
    </Outline>
  );
}

/** In a corner where buttons stand too close for it to follow the label. */
function Lock({ inCorner }: { inCorner: boolean }) {
  return inCorner ? (
    <Corner>
      <Icon name="lock" color="muted" size={12} />
    </Corner>
  ) : (
    <Icon name="lock-outline" color="muted" size={16} />
  );
}

const Outline = styled(Touchable)<{
  $edge: ColorName;
  $large: boolean;
  $selected: boolean;
  $share?: number;
}>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  border-width: 2px;
  border-radius: ${RADIUS}px;
  ${({ theme, $edge, $large, $selected, $share }) => `
    min-height: ${$large && !theme.isCompact ? 56 : TOUCH_SIZE}px;
    border-color: ${theme[$edge]};
    background-color: ${$selected ? theme.accentWash : 'transparent'};
    ${
      $share === undefined
        ? `padding: 2px ${theme.isCompact ? 10 : 16}px;`
        : `flex: 1 1 ${$share}px; padding: 2px;`
    }
  `}
`;

const Corner = styled.View`
  position: absolute;
  top: 1px;
  right: 1px;
`;
