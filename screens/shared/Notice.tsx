import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useAppDispatch, useAppSelector, useServices } from '../../state/hooks';
import { noticeHidden } from '../../state/notice';
import { PageColumn, Panel } from '../../theme/layout';
import { Body } from '../../theme/type';

const SHOWN_MS = 5000;
const UNDER_THE_HEADER = 52;

/** The brief notice, over whichever screen is in front. Taps go through it. */
export function Notice() {
  const notice = useAppSelector(state => state.notice);
  const { screenReader } = useServices().ports;
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (notice) {
      screenReader.announce(notice.text);
      const timer = setTimeout(() => dispatch(noticeHidden()), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [notice, screenReader, dispatch]);

  return (
    notice && (
      <Floating $top={top + UNDER_THE_HEADER}>
        <Card role="status">
          <Body $color="ground" $mostScale={1.5}>
            {notice.text}
          </Body>
        </Card>
      </Floating>
    )
  );
}

const Floating = styled(PageColumn)<{ $top: number }>`
  position: absolute;
  top: ${({ $top }) => $top}px;
  pointer-events: none;
`;

const Card = styled(Panel)`
  background-color: ${({ theme }) => theme.ink};
`;
