import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { InboxItem } from '@/services/inbox';

/**
 * Holds the items as they were when selected, so that an approval targets the step that the user
 * saw even if the list has been refetched since. `selectedItems` is null outside selection mode.
 */
export function useInboxSelection() {
  const navigation = useNavigation();
  const [selectedItems, setSelectedItems] = useState<InboxItem[] | null>(null);
  const isSelecting = selectedItems !== null;

  const stopSelecting = useCallback(() => setSelectedItems(null), []);
  const toggleItem = useCallback((item: InboxItem) => {
    setSelectedItems((items) => {
      const otherItems = (items ?? []).filter(({ id }) => id !== item.id);
      const wasSelected = otherItems.length < (items?.length ?? 0);
      return wasSelected ? otherItems : [...otherItems, item];
    });
  }, []);

  useFocusEffect(useCallback(() => stopSelecting, [stopSelecting]));

  // Android's Back ends selection mode instead of leaving the tab.
  useEffect(() => {
    if (!isSelecting || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      stopSelecting();
      return true;
    });
    return () => subscription.remove();
  }, [isSelecting, stopSelecting]);

  // The approval footer takes the place of the tab bar.
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isSelecting ? 'none' : 'flex' } });
  }, [navigation, isSelecting]);

  return { selectedItems, setSelectedItems, toggleItem, stopSelecting };
}

export type InboxSelection = ReturnType<typeof useInboxSelection>;
