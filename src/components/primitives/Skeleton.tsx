import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.55;

/** A placeholder block. `className` sets its size and corner radius. */
export function Skeleton({ className }: { className: string }) {
  return <View className={`bg-neutral-tint ${className}`} />;
}

/** Pulses its placeholders together, and announces them as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useEffect(() => {
    // Reanimated skips the animation when the system's reduced motion setting is on.
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label={t('loading')} className="gap-2.5">
        {children}
      </View>
    </Animated.View>
  );
}
