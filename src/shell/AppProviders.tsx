import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OfflineContext } from '@/components/composites/OfflineContext';
import { ToastHost } from '@/components/composites/Toast';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PlatformAdapters } from '@/platform/adapters';
import { PlatformProvider } from '@/platform/PlatformProvider';
import { useSessionPhase } from '@/stores/session';

interface AppProvidersProps {
  adapters: PlatformAdapters;
  queryClient: QueryClient;
  children: ReactNode;
}

export function AppProviders({ adapters, queryClient, children }: AppProvidersProps) {
  const isOnline = useIsOnline();
  const isSignedIn = useSessionPhase() === 'signedIn';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformProvider adapters={adapters}>
            <QueryClientProvider client={queryClient}>
              <OfflineContext value={!isOnline}>{children}</OfflineContext>
              {/* A toast of an ended session must not appear over Sign-in. */}
              {isSignedIn && <ToastHost />}
            </QueryClientProvider>
          </PlatformProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
