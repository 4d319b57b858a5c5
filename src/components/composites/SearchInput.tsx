import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCompactLayout } from '@/theme/useIsCompactLayout';

import { BareInput } from '../primitives/BareInput';
import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';

const MAX_SEARCH_LENGTH = 100;

interface SearchInputProps {
  /** Also the accessible name. A compact layout shows a single word instead. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  trailing?: ReactNode;
  isOnCard?: boolean;
}

export function SearchInput({
  placeholder,
  value,
  onChangeText,
  trailing,
  isOnCard,
}: SearchInputProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  return (
    <View
      className={`min-h-control flex-row items-center rounded-full pl-4 pr-1 ${isOnCard ? 'bg-neutral-tint' : 'bg-card'}`}
    >
      <Icon name="search-outline" color="textMuted" />
      <BareInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={isCompact ? t('search') : placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="pl-3 pr-0"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}
