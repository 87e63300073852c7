import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from '../../controls/Button';
import { Message } from '../../controls/Message';
import { Page } from '../../controls/Page';
import { Screen } from './Screen';

function ScreenFault({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen title="Truebow">
      <Page>
        <Message
          icon="alert-circle-outline"
          title="This screen ran into a problem"
          text="Your takes and settings are safe."
        >
          <Button
            label="Try again"
            tone="accent"
            onPress={() => resetErrorBoundary()}
          />
        </Message>
      </Page>
    </Screen>
  );
}

/** A screen that throws leaves the rest of the app standing, and a way back to it. */
export function guardedLayout({ children }: { children: ReactElement }) {
  return (
    <ErrorBoundary FallbackComponent={ScreenFault}>{children}</ErrorBoundary>
  );
}
