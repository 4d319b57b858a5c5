import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { LabelBlock } from './LabelBlock';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 150;

interface SwitchProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  leading?: ReactNode;
}

/** A labelled row that toggles wherever it is pressed. */
export function Switch({ label, description, isOn, onChange, isDisabled, leading }: SwitchProps) {
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
      ],
    }),
    [isOn],
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className="flex-row items-center gap-3"
    >
      {leading}
      <LabelBlock label={label} description={description} />
      <View
        className={`w-12 items-start rounded-full p-0.5 ${isOn ? 'bg-approve' : 'bg-input-border'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-card" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
