import { Button } from '../../controls/Button';
import { useGate } from './useGate';

export function RepeatExercise({
  main = false,
  onRepeat,
}: {
  main?: boolean;
  onRepeat(): void;
}) {
  const gate = useGate('practice');
  return (
    <Button
      label="Repeat exercise"
      icon="repeat"
      large={main}
      tone={main ? 'accent' : undefined}
      locked={gate.locked}
      onPress={() => gate.pass(onRepeat)}
    />
  );
}
