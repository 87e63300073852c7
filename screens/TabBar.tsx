import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import styled from 'styled-components/native';
import { Icon, type IconName } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { Legend } from '../theme/type';
import type { TabRoutes } from './routes';

const TABS: Record<keyof TabRoutes, { label: string; icon: IconName }> = {
  Tuner: { label: 'Tuner', icon: 'gauge' },
  Metronome: { label: 'Metronome', icon: 'metronome' },
  Fingerboard: { label: 'Fingerboard', icon: 'violin' },
  EarTraining: { label: 'Ear Training', icon: 'ear-hearing' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <Bar role="tablist" $bottom={insets.bottom}>
      {state.routes.map(({ name }, index) => {
        const { label, icon } = TABS[name as keyof TabRoutes];
        const color = index === state.index ? 'accent' : 'muted';
        return (
          <Tab
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={index === state.index}
            onPress={() => navigation.navigate(name)}
          >
            <Icon name={icon} color={color} size={24} />
            <Legend $color={color} $mostScale={1.08} numberOfLines={1}>
              {label}
            </Legend>
          </Tab>
        );
      })}
    </Bar>
  );
}

const Bar = styled.View<{ $bottom: number }>`
  flex-direction: row;
  justify-content: center;
  padding-bottom: ${({ $bottom }) => $bottom}px;
  background-color: ${({ theme }) => theme.surface};
`;

const Tab = styled(Touchable)`
  flex: 1;
  max-width: 170px;
  height: ${({ theme }) => (theme.isCompact ? 50 : 58)}px;
  align-items: center;
  justify-content: center;
  gap: 2px;
`;
