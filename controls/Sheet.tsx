import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Fill, PageColumn, Row } from '../theme/layout';
import { Heading } from '../theme/type';
import { Button } from './Button';
import { NextFrame } from './NextFrame';
import { overlayProps } from './overlay';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Modal {...overlayProps(title, onClose)}>
      <Scrim>
        <Pressable
          role="button"
          aria-label="Close"
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <NextFrame>
          {/* The library's own handle and background call themselves sliders. */}
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            handleComponent={null}
            backgroundComponent={null}
            enablePanDownToClose
            enableOverDrag={false}
            activeOffsetY={VERTICAL_DRAG}
            topInset={insets.top}
            onClose={onClose}
          >
            <BottomSheetScrollView>
              <Card $bottom={insets.bottom} onAccessibilityEscape={onClose}>
                <PageColumn $gap={16}>
                  <Row>
                    <Fill>
                      <Heading role="heading">{title}</Heading>
                    </Fill>
                    <Button label="Done" tone="accent" onPress={onClose} />
                  </Row>
                  {children}
                </PageColumn>
              </Card>
            </BottomSheetScrollView>
          </BottomSheet>
        </NextFrame>
      </Scrim>
    </Modal>
  );
}

/** Leaves sideways drags to a slider in the sheet. */
const VERTICAL_DRAG: [number, number] = [-16, 16];

const Scrim = styled(GestureHandlerRootView)`
  flex: 1;
  background-color: ${({ theme }) => theme.scrim};
`;

const Card = styled.View<{ $bottom: number }>`
  padding: 16px 0 ${({ $bottom }) => $bottom + 24}px;
  border-top-left-radius: 12px;
  border-top-right-radius: 12px;
  background-color: ${({ theme }) => theme.surface};
`;
