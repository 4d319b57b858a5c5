import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyMessage } from '@/components/composites/EmptyMessage';

import { FullScreenMessage } from './FullScreenMessage';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('account');
  return (
    <FullScreenMessage>
      <EmptyMessage
        icon="construct-outline"
        tone="warning"
        title={t('crash.title')}
        description={t('crash.description')}
        action={{ label: t('crash.action'), onPress: () => resetErrorBoundary() }}
      />
    </FullScreenMessage>
  );
}
