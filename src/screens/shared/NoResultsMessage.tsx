import { useTranslation } from 'react-i18next';

import { EmptyMessage } from '@/components/composites/EmptyMessage';

interface NoResultsMessageProps {
  description?: string;
  onClear: () => void;
}

export function NoResultsMessage({ description, onClear }: NoResultsMessageProps) {
  const { t } = useTranslation('lists');
  return (
    <EmptyMessage
      icon="search-outline"
      tone="info"
      title={t('filters.noResults')}
      description={description ?? t('filters.noResultsDescription')}
      action={{ label: t('filters.clear'), onPress: onClear }}
    />
  );
}
