import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyMessage } from '../composites/EmptyMessage';
import { QueryFallback } from '../composites/QueryFallback';
import type { QueryState } from '../composites/queryState';

export interface ScreenContentProps {
  /** Until this query has data, its loading, error or offline state replaces `children`. */
  query?: QueryState;
  /** The record was deleted, or the user may no longer see it. */
  isUnavailable?: boolean;
  skeleton?: ReactNode;
  children?: ReactNode;
}

export function ScreenContent({ query, isUnavailable, skeleton, children }: ScreenContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (isUnavailable) {
    return (
      <EmptyMessage
        icon="eye-off-outline"
        title={t('unavailable.title')}
        description={t('unavailable.description')}
        action={{ label: t('unavailable.action'), onPress: () => navigation.goBack() }}
      />
    );
  }
  if (query && query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return children;
}
