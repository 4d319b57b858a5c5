import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/composites/Toast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUpdateProfile } from '@/hooks/users';

import { SwitchRow } from './SwitchRow';

export function MailRow() {
  const { t } = useTranslation(['account', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const update = useUpdateProfile();
  const { mailNotificationsEnabled } = update.isPending ? update.variables : user;

  function changeMailPreference(isOn: boolean) {
    update.mutate(
      { mailNotificationsEnabled: isOn },
      { onError: (error) => showToast(getErrorMessage(error), 'error') },
    );
  }

  return (
    <SwitchRow
      icon="mail-outline"
      tone="info"
      label={t('settings.mail')}
      description={t(isOnline ? 'settings.mailDescription' : 'common:needsConnection')}
      isOn={Boolean(mailNotificationsEnabled)}
      isDisabled={!isOnline}
      onChange={changeMailPreference}
    />
  );
}
