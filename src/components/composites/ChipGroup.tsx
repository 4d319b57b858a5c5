import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '../primitives/Chip';

// A longer label wraps, so that the edge of the next chip stays visible.
const MAX_CHIP_WIDTH_FRACTION = 0.8;

interface ChipGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of choices that scrolls from edge to edge, and keeps the selected one in view. */
export function ChipGroup<Value extends string | null | undefined>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const chipLayouts = useRef(new Map<Value, LayoutRectangle>());

  function centerSelectedChip({ animated }: { animated: boolean }) {
    const layout = chipLayouts.current.get(value);
    if (!layout) return;
    const x = Math.max(0, layout.x + (layout.width - windowWidth) / 2);
    scrollRef.current?.scrollTo({ x, animated });
  }

  function handleChipLayout(chipValue: Value, layout: LayoutRectangle) {
    chipLayouts.current.set(chipValue, layout);
    if (chipValue === value) centerSelectedChip({ animated: false });
  }

  const revealSelection = useEffectEvent(() => centerSelectedChip({ animated: !isMotionReduced }));
  useEffect(() => revealSelection(), [value, windowWidth]);

  return (
    <View className="-mx-gutter">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View
          role="radiogroup"
          aria-label={label}
          className="flex-row items-center gap-x-2 px-gutter"
        >
          {options.map((option) => (
            <View
              key={String(option.value)}
              style={{ maxWidth: windowWidth * MAX_CHIP_WIDTH_FRACTION }}
              onLayout={(event) => handleChipLayout(option.value, event.nativeEvent.layout)}
            >
              <Chip
                label={option.label}
                isSelected={option.value === value}
                onPress={() => onChange(option.value)}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
