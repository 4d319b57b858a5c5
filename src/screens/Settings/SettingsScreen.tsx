import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/composites/ActionRow';
import { DetailLayout } from '@/components/layouts/DetailLayout';
import { Typography } from '@/components/primitives/Typography';
import { SignOutSheet } from '@/screens/shared/SignOutSheet';

import { AlertsRow } from './components/AlertsRow';
import { AppLockRow } from './components/AppLockRow';
import { LanguageRow } from './components/LanguageRow';
import { MailRow } from './components/MailRow';
import { ProfileCard } from './components/ProfileCard';
import { SettingsGroup } from './components/SettingsGroup';

export function SettingsScreen() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <DetailLayout isTabRoot title={t('settings.title')}>
      <ProfileCard />
      <SettingsGroup title={t('settings.preferences')}>
        <ActionRow
          icon="people-outline"
          tone="accent"
          label={t('settings.delegation')}
          description={t('settings.delegationDescription')}
          onPress={() => navigation.navigate('Delegation')}
        />
        <AlertsRow />
        <MailRow />
        <LanguageRow />
      </SettingsGroup>
      <SettingsGroup title={t('settings.security')}>
        <ActionRow
          icon="phone-portrait-outline"
          label={t('devices.title')}
          onPress={() => navigation.navigate('TrustedDevices')}
        />
        <ActionRow
          icon="key-outline"
          label={t('changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <AppLockRow />
      </SettingsGroup>
      <SettingsGroup>
        <ActionRow
          icon="log-out-outline"
          tone="danger"
          label={t('signOut.action')}
          trailing={null}
          onPress={() => setIsSigningOut(true)}
        />
      </SettingsGroup>
      <Typography variant="caption" color="textMuted" className="pt-2 text-center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Typography>
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </DetailLayout>
  );
}
