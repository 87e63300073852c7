import type { ReactNode } from 'react';
import { Button } from '../../controls/Button';
import { Message } from '../../controls/Message';
import { useEnginePart, useServices } from '../../state/hooks';

const PROBLEMS = {
  denied: { title: 'Microphone access is needed to hear your violin' },
  missing: {
    title: 'No microphone was found',
    text: 'Connect one, then try again.',
  },
  busy: {
    title: 'The microphone is busy',
    text: 'A call or another app may be using it.',
  },
};

/** Shows its children, or else why the violin cannot be heard and what to do about it. */
export function WithMicrophone({ children }: { children: ReactNode }) {
  const { listener, ports } = useServices();
  const status = useEnginePart(listener.microphone, state =>
    state === 'closed' ? 'open' : state,
  );
  if (status === 'open') {
    return children;
  }
  if (status === 'asking') {
    return (
      <Message
        icon="microphone-outline"
        title="Let Truebow hear your violin"
        text="It measures the pitch, and never saves the sound."
      />
    );
  }
  return (
    <Message icon="microphone-off" {...PROBLEMS[status]}>
      {status === 'denied' ? (
        <Button
          label="Open Settings"
          tone="accent"
          onPress={() => ports.openSystemSettings()}
        />
      ) : (
        <Button
          label="Retry"
          tone="accent"
          onPress={listener.microphone.reopen}
        />
      )}
    </Message>
  );
}
