import { useState } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { TOUCH_SIZE } from '../theme/layout';
import { Caption } from '../theme/type';
import type { Passage } from '../wording/explanations';
import { Icon } from './Icon';
import { Passages } from './Passages';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  passages: readonly Passage[];
}

/** An info line that unfolds a short explanation. */
export function Explainer({ label, passages }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Line aria-expanded={open} onPress={() => setOpen(!open)}>
        <Icon name="information-outline" color="accent" />
        <Caption $color="accent">{label}</Caption>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color="accent" />
      </Line>
      {open && <Passages passages={passages} />}
    </View>
  );
}

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  min-height: ${TOUCH_SIZE}px;
`;
