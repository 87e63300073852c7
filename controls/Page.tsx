import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { pageColumn } from '../theme/layout';

interface Props {
  ref?: Ref<ScrollView>;
  gap?: 8 | 16;
  children: ReactNode;
}

/** Fills the screen, and scrolls when a small screen or large text asks for it. */
export function Page({ ref, gap = 8, children }: Props) {
  const content = { ...pageColumn, flexGrow: 1, paddingBottom: gap - 4, gap };
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      alwaysBounceVertical={false}
      contentContainerStyle={content}
    >
      {children}
    </ScrollView>
  );
}
