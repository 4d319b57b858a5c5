import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/composites/ActionRow';
import { useAlertPermission } from '@/hooks/useAlertPermission';
import { usePlatform } from '@/platform/PlatformProvider';

export function AlertsRow() {
  const { t } = useTranslation('account');
  const { filePicker } = usePlatform();
  const { permission, requestPermission } = useAlertPermission();

  async function changePermission() {
    // Once the system no longer prompts, only its settings can change the permission.
    if (permission === 'granted' || (await requestPermission()) === permission) {
      await filePicker.openSettings();
    }
  }

  return (
    <ActionRow
      icon="notifications-outline"
      tone="warning"
      label={t('settings.alerts')}
      description={t(permission === 'granted' ? 'settings.alertsOn' : 'settings.alertsOff')}
      onPress={changePermission}
    />
  );
}
