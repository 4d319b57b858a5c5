import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/composites/Toast';
import { usePlatform } from '@/platform/PlatformProvider';
import { setPreferences, usePreferences } from '@/stores/preferences';

import { SwitchRow } from './SwitchRow';

export function AppLockRow() {
  const { t } = useTranslation('account');
  const { biometrics } = usePlatform();
  const isEnabled = usePreferences((preferences) => preferences.isAppLockEnabled);

  async function changeAppLock(isAppLockEnabled: boolean) {
    const isAvailable = await biometrics.isAvailable();
    if (!isAvailable && isAppLockEnabled) {
      showToast(t('settings.appLockUnavailable'), 'info');
    } else if (!isAvailable || (await biometrics.authenticate(t('settings.appLock')))) {
      await setPreferences({ isAppLockEnabled });
    }
  }

  return (
    <SwitchRow
      icon="finger-print-outline"
      label={t('settings.appLock')}
      description={t('settings.appLockDescription')}
      isOn={isEnabled}
      onChange={changeAppLock}
    />
  );
}
