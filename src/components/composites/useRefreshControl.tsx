import { useContext, useState } from 'react';
import { RefreshControl } from 'react-native';

import { useThemeColors } from '@/theme/colors';

import { OfflineContext } from './OfflineContext';

/** Returns a pull-to-refresh control. It spins for a pull only, not for background refetches. */
export function useRefreshControl(refresh: (() => Promise<unknown>) | undefined) {
  const colors = useThemeColors();
  const isOffline = useContext(OfflineContext);
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;

  function handleRefresh() {
    setIsRefreshing(true);
    void refresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      // An offline refetch stays paused until the connection returns.
      refreshing={isRefreshing && !isOffline}
      onRefresh={handleRefresh}
      tintColor={colors.textMuted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
