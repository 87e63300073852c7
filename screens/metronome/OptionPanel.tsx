import { useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../controls/IconButton';
import { Toggle, type ToggleProps } from '../../controls/Toggle';
import { Fill, Row, Stack, Surface } from '../../theme/layout';

/** A switch with settings that unfold, by themselves when it is turned on. */
export function OptionPanel({
  children,
  onChange,
  ...toggle
}: ToggleProps & { children: ReactNode }) {
  const [open, setOpen] = useState(false);
  const turn = (on: boolean) => {
    setOpen(on);
    onChange(on);
  };
  return (
    <Surface>
      <Head $gap={0}>
        <Fill>
          <Toggle {...toggle} onChange={turn} />
        </Fill>
        <IconButton
          icon={open ? 'chevron-up' : 'chevron-down'}
          label={`${toggle.label} settings`}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
      </Head>
      {open && <Fields>{children}</Fields>}
    </Surface>
  );
}

const Head = styled(Row)`
  padding: 8px 0 8px 12px;
`;

const Fields = styled(Stack)`
  padding: 4px 12px 12px;
`;
