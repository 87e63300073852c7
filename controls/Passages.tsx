import { View } from 'react-native';
import { Panel } from '../theme/layout';
import { Caption, Label } from '../theme/type';
import type { Passage } from '../wording/explanations';

export function Passages({ passages }: { passages: readonly Passage[] }) {
  return (
    <Panel>
      {passages.map(({ title, text }) => (
        <View key={title}>
          <Label>{title}</Label>
          <Caption>{text}</Caption>
        </View>
      ))}
    </Panel>
  );
}
