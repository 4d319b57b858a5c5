import '../global.css';

import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { createQueryClient } from '@/cache/queryClient';
import { usePhoneLanguageUpdates } from '@/hooks/language';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { PlatformAdapters } from '@/platform/adapters';
import { AppLock } from '@/shell/AppLock';
import { AppProviders } from '@/shell/AppProviders';
import { CrashScreen } from '@/shell/CrashScreen';
import { SignedInServices } from '@/shell/SignedInServices';
import { useStartup } from '@/shell/useStartup';
import { useSessionPhase } from '@/stores/session';
import { useAppFonts } from '@/theme/useAppFonts';

void preventAutoHideAsync();

interface AppProps {
  adapters: PlatformAdapters;
  apiUrl: string;
}

export function App({ adapters, apiUrl }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const isRestored = useStartup(adapters, queryClient, apiUrl);
  const areFontsLoaded = useAppFonts();
  usePhoneLanguageUpdates();

  if (!isRestored || !areFontsLoaded) {
    return null;
  }
  return (
    <AppProviders adapters={adapters} queryClient={queryClient}>
      <StatusBar />
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={() => void hideAsync()}
        // A cached response may be what the screen could not render.
        onReset={() => queryClient.clear()}
      >
        <AppContent />
      </ErrorBoundary>
      <AppLock />
    </AppProviders>
  );
}

function AppContent() {
  const phase = useSessionPhase();
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);

  function handleNavigatorReady() {
    setIsNavigatorReady(true);
    void hideAsync();
  }

  return (
    <>
      <RootNavigator onReady={handleNavigatorReady} />
      {phase === 'signedIn' && <SignedInServices isNavigatorReady={isNavigatorReady} />}
    </>
  );
}
