import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Ports } from './ports';
import { Navigator } from './screens/Navigator';
import { Notice } from './screens/shared/Notice';
import { ServicesContext } from './state/hooks';
import type { Services } from './state/services';
import { startServices } from './state/startServices';
import { AppTheme } from './theme/AppTheme';

export function App({ ports }: { ports: Ports }) {
  const [services, setServices] = useState<Services | null>(null);

  useEffect(() => {
    startServices(ports).then(setServices);
  }, [ports]);

  return (
    services && (
      <ServicesContext value={services}>
        <Provider store={services.store}>
          <AppTheme>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <Navigator onReady={ports.hideSplash} />
                <Notice />
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </AppTheme>
        </Provider>
      </ServicesContext>
    )
  );
}
