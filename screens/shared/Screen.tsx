import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { IconButton } from '../../controls/IconButton';
import { NextFrame } from '../../controls/NextFrame';
import { Fill, PageColumn, Row } from '../../theme/layout';
import { Headline, Label } from '../../theme/type';
import { aloud } from '../../wording/notes';
import { useAppNavigation } from '../routes';
import { RunningClick } from './RunningClick';

const LONG_TITLE = 18;

interface Props {
  title: string;
  /** It came up from below, so it closes instead of going back. */
  modal?: boolean;
  action?: ReactNode;
  /** The main action, which stays in view. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. A tab offers Settings, and any other screen the way back. */
export function Screen({
  title,
  modal = false,
  action,
  footer,
  children,
}: Props) {
  const navigation = useAppNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const clearance = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  const Title = title.length > LONG_TITLE ? Label : Headline;
  return (
    <Fill style={clearance}>
      <Header $gap={4}>
        {!isTab && (
          <Leading
            icon={modal ? 'close' : 'arrow-left'}
            label={modal ? 'Close' : 'Back'}
            color="ink"
            onPress={() => navigation.goBack()}
          />
        )}
        <Fill>
          <Title role="heading" aria-label={aloud(title)} $mostScale={1.1}>
            {title}
          </Title>
        </Fill>
        <RunningClick />
        <Trailing $gap={0}>
          {action}
          {isTab && (
            <IconButton
              icon="cog-outline"
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          )}
        </Trailing>
      </Header>
      <NextFrame>
        <Fill>{children}</Fill>
        {footer && <Footer>{footer}</Footer>}
      </NextFrame>
    </Fill>
  );
}

const Header = styled(PageColumn)`
  flex-direction: row;
  align-items: center;
  min-height: ${({ theme }) => (theme.isCompact ? 46 : 56)}px;
`;

// Icons line up with the margins, and their targets reach beyond.
const Leading = styled(IconButton)`
  margin-left: -10px;
`;

const Trailing = styled(Row)`
  margin-right: -10px;
  min-width: 6px;
`;

const Footer = styled(PageColumn)`
  padding-top: 4px;
  padding-bottom: ${({ theme }) => (theme.isCompact ? 8 : 12)}px;
`;
