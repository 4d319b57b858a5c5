import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showToast } from '@/components/composites/Toast';
import { FooterActions } from '@/components/layouts/FooterActions';
import { Button } from '@/components/primitives/Button';
import { useFormatters } from '@/formatting/formatters';
import { useCreateDelegation } from '@/hooks/delegations';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ErrorBanner } from '@/screens/shared/ErrorBanner';
import type { DateRange, UserSummary } from '@/services/generated';

interface SaveFooterProps {
  delegate: UserSummary | null;
  dates: DateRange | null;
  onSaved: () => void;
}

export function SaveFooter({ delegate, dates, onSaved }: SaveFooterProps) {
  const { t } = useTranslation(['delegation', 'common']);
  const { formatDateRange } = useFormatters();
  const isOnline = useIsOnline();
  const mutation = useCreateDelegation();
  const creation = delegate && dates && { delegateId: delegate.id, ...dates };
  const isErrorCurrent = JSON.stringify(mutation.variables) === JSON.stringify(creation);

  function getNote(): string {
    if (!isOnline) return t('common:needsConnection');
    if (!delegate) return t('create.chooseDelegate');
    if (!dates) return t('create.chooseDates');
    return t('create.summary', {
      name: delegate.name,
      dates: formatDateRange(dates.start, dates.end),
    });
  }

  function finishSave() {
    showToast(t('create.done'));
    onSaved();
  }

  return (
    <View className="gap-2">
      {isErrorCurrent && <ErrorBanner error={mutation.error} />}
      <FooterActions note={getNote()}>
        <Button
          label={t('create.save')}
          isLoading={mutation.isPending}
          isDisabled={!isOnline || !creation}
          onPress={() =>
            creation &&
            Promise.allSettled([mutation.mutateAsync(creation, { onSuccess: finishSave })])
          }
        />
      </FooterActions>
    </View>
  );
}
