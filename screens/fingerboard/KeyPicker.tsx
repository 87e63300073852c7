import { useState } from 'react';
import { Button } from '../../controls/Button';
import { Choices, choicesOf } from '../../controls/Choices';
import { Icon } from '../../controls/Icon';
import { Sheet } from '../../controls/Sheet';
import { TonicGrid } from '../../controls/TonicGrid';
import { keyOn, type Key } from '../../music/key';
import { aloud, writtenKey } from '../../wording/notes';
import { useGate } from '../shared/useGate';

const MODES = choicesOf({ none: 'No key', major: 'Major', minor: 'Minor' });

interface Props {
  chosen: Key | null;
  onChange(key: Key | null): void;
}

export function KeyPicker({ chosen, onChange }: Props) {
  const gate = useGate('keys');
  const [open, setOpen] = useState(false);
  const name = chosen ? writtenKey(chosen) : 'No key';
  const { tonic, mode }: Key = chosen ?? { tonic: 'G', mode: 'major' };
  return (
    <>
      <Button
        aria-label={`Key: ${aloud(name)}`}
        label={name}
        selected={chosen !== null}
        locked={gate.locked}
        share={0}
        onPress={() => gate.pass(() => setOpen(true))}
      >
        {!gate.locked && <Icon name="chevron-down" />}
      </Button>
      {open && (
        <Sheet title="Highlight a key" onClose={() => setOpen(false)}>
          <Choices
            label="Mode"
            choices={MODES}
            value={chosen?.mode ?? 'none'}
            onChange={value =>
              onChange(value === 'none' ? null : keyOn(tonic, value))
            }
          />
          <TonicGrid
            mode={mode}
            tonic={chosen?.tonic ?? null}
            onChange={value => onChange(keyOn(value, mode))}
          />
        </Sheet>
      )}
    </>
  );
}
