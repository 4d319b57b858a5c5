import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import tokens from '@/theme/tokens.json';

const CARD_GAP = 10;

/** Returns the style of scrolling content: gutters, and clearance for the tab bar or home bar. */
export function useContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: tokens.spacing.gutter,
    paddingBottom: (tabBarHeight ?? insets.bottom) + tokens.spacing.gutter,
  };
}
