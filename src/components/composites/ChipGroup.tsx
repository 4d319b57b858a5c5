import { ScrollView, View } from 'react-native';

import { Chip } from '../primitives/Chip';

interface ChipGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** On a card or a sheet the chips wrap. On the page they scroll from edge to edge. */
  isOnCard?: boolean;
}

export function ChipGroup<Value extends string | null | undefined>({
  label,
  options,
  value,
  onChange,
  isOnCard = false,
}: ChipGroupProps<Value>) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${isOnCard ? 'flex-wrap' : 'px-gutter'}`}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          isOnCard={isOnCard}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (isOnCard) return chips;
  return (
    <View className="-mx-gutter">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {chips}
      </ScrollView>
    </View>
  );
}
