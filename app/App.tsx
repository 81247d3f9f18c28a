import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useCallback, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useAsyncResult } from '@/components/hooks/useAsyncResult';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { ToastHost } from '@/components/overlays/ToastHost';
import type { Services } from '@/services/services';
import { ServicesContext, StoresContext, useServices, useSetting } from '@/state/contexts';
import { createStores } from '@/state/stores';

import { RootNavigator } from './RootNavigator';
import { CrashBoundary } from './startup/CrashBoundary';
import { describeDatabaseFailure, FailureScreen } from './startup/FailureScreen';
import { ThemeProvider } from './startup/ThemeProvider';
import { useAppFonts } from './startup/useAppFonts';

function ThemedScreens(): ReactElement {
  return (
    <ThemeProvider appearance={useSetting('appearance')} accent={useSetting('accent')}>
      <OverlayHost>
        <RootNavigator />
      </OverlayHost>
      <ToastHost />
    </ThemeProvider>
  );
}

function StoresLoader(): ReactElement | null {
  const services = useServices();
  const stores = useAsyncResult(useCallback(() => createStores(services), [services]));
  const isReady = useAppFonts() && stores.status !== 'pending';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (stores.status === 'rejected')
    return <FailureScreen {...describeDatabaseFailure(stores.error)} onRetry={stores.retryLoad} />;
  return (
    <StoresContext value={stores.value}>
      <ThemedScreens />
    </StoresContext>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider preload={false}>
            <CrashBoundary>
              <StoresLoader />
            </CrashBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
