import { TONICS, type Mode } from '../music/key';
import type { Spelling } from '../music/spelling';
import { spokenNote, writtenNote } from '../wording/notes';
import { ChoiceField } from './ChoiceField';

interface Props {
  mode: Mode;
  tonic: Spelling | null;
  onChange(tonic: Spelling): void;
}

export function TonicGrid({ mode, tonic, onChange }: Props) {
  const choices = TONICS[mode].map(value => ({
    value,
    label: writtenNote(value),
    spoken: spokenNote(value),
  }));
  return (
    <ChoiceField
      label="Key"
      columns={4}
      choices={choices}
      value={tonic}
      onChange={onChange}
    />
  );
}
