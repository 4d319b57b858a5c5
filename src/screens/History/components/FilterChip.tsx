import { Chip } from '@/components/primitives/Chip';

interface FilterChipProps {
  name: string;
  value: string | null | undefined;
  placeholder: string;
  onPress: () => void;
}

/** Shows the value of a filter, and opens its sheet. */
export function FilterChip({ name, value, placeholder, onPress }: FilterChipProps) {
  const label = value ?? placeholder;
  return (
    <Chip
      role="button"
      label={label}
      aria-label={`${name}: ${label}`}
      trailingIcon="chevron-down"
      isSelected={Boolean(value)}
      onPress={onPress}
    />
  );
}
