import { chunk } from 'es-toolkit';
import { memo } from 'react';
import styled, { useTheme } from 'styled-components/native';
import useLatestCallback from 'use-latest-callback';
import { Stack } from '../theme/layout';
import { Button } from './Button';

export interface Choice<Value> {
  value: Value;
  label: string;
  spoken?: string;
  locked?: boolean;
}

/** The choices for a table of labels, in the table's order. */
export function choicesOf<Value extends string>(
  labels: Record<Value, string>,
): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({
    value,
    label: labels[value],
  }));
}

export function numberChoices<Value extends number>(
  values: readonly Value[],
): Choice<Value>[] {
  return values.map(value => ({ value, label: String(value) }));
}

export interface ChoicesProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  columns?: number;
}

/** About what a row of enlarged labels holds on the narrowest phone. */
const LETTERS_IN_A_LARGE_ROW = 20;

/** Rows of equal buttons, of which one is chosen. */
export function Choices<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  columns = choices.length,
}: ChoicesProps<Value>) {
  const { textScale } = useTheme();
  const choose = useLatestCallback(onChange);
  const longest = Math.max(...choices.map(choice => choice.label.length));
  const fitting = Math.max(
    1,
    Math.floor(LETTERS_IN_A_LARGE_ROW / (longest + 2)),
  );
  const perRow = textScale > 1.2 ? Math.min(columns, fitting) : columns;
  const gap = perRow > 5 ? 4 : 8;
  return (
    <Stack role="radiogroup" aria-label={label} $gap={gap}>
      {chunk(choices, perRow).map(row => (
        <Line key={row[0].value} $gap={gap}>
          {row.map(choice => (
            <ChoiceButton
              key={choice.value}
              {...choice}
              chosen={choice.value === value}
              gap={gap}
              onChoose={choose}
            />
          ))}
        </Line>
      ))}
    </Stack>
  );
}

interface ButtonProps<Value> extends Choice<Value> {
  chosen: boolean;
  gap: number;
  onChoose(value: Value): void;
}

function Radio<Value>({
  value,
  spoken,
  chosen,
  gap,
  onChoose,
  ...button
}: ButtonProps<Value>) {
  return (
    <Button
      {...button}
      role="radio"
      aria-checked={chosen}
      aria-label={spoken}
      selected={chosen}
      share={0}
      hitSlop={gap / 2}
      onPress={() => onChoose(value)}
    />
  );
}

/** A form has dozens of these, and a choice changes two. */
const ChoiceButton = memo(Radio) as typeof Radio;

const Line = styled(Stack)`
  flex-direction: row;
`;
