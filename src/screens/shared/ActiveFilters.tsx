import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/primitives/Chip';

interface ActiveFiltersProps {
  /** A filter without a label is not active. */
  filters: { label: string | undefined; onRemove: () => void }[];
}

/** Shows each active filter as a chip that removes it. */
export function ActiveFilters({ filters }: ActiveFiltersProps) {
  const { t } = useTranslation('lists');
  if (filters.every((filter) => !filter.label)) return null;
  return (
    <View className="-mt-1 flex-row flex-wrap gap-x-2">
      {filters.map(({ label, onRemove }) =>
        label ? (
          <Chip
            key={label}
            role="button"
            label={label}
            aria-label={t('filters.remove', { label })}
            trailingIcon="close"
            isSelected
            onPress={onRemove}
          />
        ) : null,
      )}
    </View>
  );
}
