import { clamp } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Limits } from '../practice/fields';
import { Button } from './Button';

const HOLD_MS = 400;
const REPEAT_MS = 70;

export interface NumberProps {
  label: string;
  value: number;
  limits: Limits;
  onChange(value: number): void;
}

interface Props extends NumberProps {
  direction: -1 | 1;
  locked?: boolean;
}

/** Plus or minus. Holding it repeats. */
export function StepButton({
  label,
  value,
  limits,
  onChange,
  direction,
  locked,
}: Props) {
  const [held, setHeld] = useState(false);
  const next = clamp(value + direction * limits.step, limits.min, limits.max);
  const atLimit = next === value;
  const repeat = useEffectEvent(() =>
    atLimit ? setHeld(false) : onChange(next),
  );

  useEffect(() => {
    if (held) {
      repeat();
      const timer = setInterval(repeat, REPEAT_MS);
      return () => clearInterval(timer);
    }
  }, [held]);

  return (
    <Button
      aria-label={`${direction > 0 ? 'Increase' : 'Decrease'} ${label}`}
      icon={direction > 0 ? 'plus' : 'minus'}
      accessibilityValue={{ text: String(value) }}
      disabled={atLimit}
      locked={locked}
      delayLongPress={HOLD_MS}
      onPress={() => onChange(next)}
      onLongPress={locked ? undefined : () => setHeld(true)}
      onPressOut={() => setHeld(false)}
    />
  );
}
