import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { CountBadge } from '@/components/primitives/CountBadge';
import { Icon } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { Typography } from '@/components/primitives/Typography';
import { useThemeColors } from '@/theme/colors';
import tokens from '@/theme/tokens.json';

import type { TabParamList } from './routes';

const MIN_BOTTOM_MARGIN = 12;

const TAB_ICONS = {
  Home: 'home',
  Inbox: 'file-tray',
  MyFlows: 'documents',
  Leave: 'calendar',
  Settings: 'settings',
} as const;

export function FloatingTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isDark = useColorScheme() === 'dark';

  const focusedOptions = descriptors[state.routes[state.index]?.key ?? '']?.options;

  function selectTab(route: (typeof state.routes)[number]) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      className="absolute bottom-0 left-0 right-0"
      style={[
        { paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) },
        focusedOptions?.tabBarStyle as ViewStyle,
      ]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <BackgroundFade />
      {/* The minimum width keeps the Vietnamese labels apart at 320 pt. */}
      <View
        className="w-[90%] min-w-[308px] self-center overflow-hidden rounded-full border border-divider"
        style={{ boxShadow: tokens.shadows.floating }}
      >
        <BlurView tint={isDark ? 'dark' : 'light'} intensity={80} style={StyleSheet.absoluteFill} />
        {/* Nearly opaque, so that the labels stay legible on Android, which draws no blur. */}
        <View role="tablist" className="flex-row bg-card/90 p-1.5">
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              name={route.name as keyof TabParamList}
              isSelected={index === state.index}
              badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
              onPress={() => selectTab(route)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

/** Fades out the rows that scroll past the tab bar, which would otherwise show below it. */
function BackgroundFade() {
  const { background } = useThemeColors();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="tabBarFade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.7} stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tabBarFade)" />
      </Svg>
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

function TabButton({ name, isSelected, badgeCount, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('tabs.withBadge', { label, count: badgeCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      className={`flex-1 items-center gap-0.5 rounded-full py-1.5 ${isSelected ? 'bg-accent-tint' : ''}`}
    >
      {/* Yoga limits the badge to this view's width, and would wrap "99+" at the icon's. */}
      <View className="w-12 items-center">
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={22}
          color={color}
        />
        <CountBadge count={badgeCount} className="-top-1 left-[27px]" />
      </View>
      <Typography variant="micro" color={color} numberOfLines={1} allowFontScaling={false}>
        {label}
      </Typography>
    </Touchable>
  );
}
