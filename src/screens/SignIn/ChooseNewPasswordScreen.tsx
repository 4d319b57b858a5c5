import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/primitives/Button';
import { IconTile } from '@/components/primitives/IconTile';
import { ChangePasswordForm } from '@/screens/shared/ChangePasswordForm';
import { SignOutSheet } from '@/screens/shared/SignOutSheet';

import { AuthHeading } from './components/AuthHeading';
import { HeaderlessLayout } from './components/HeaderlessLayout';

/** The only screen of a user who signed in with a temporary password. */
export function ChooseNewPasswordScreen() {
  const { t } = useTranslation('account');
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <HeaderlessLayout>
      <AuthHeading
        emblem={<IconTile icon="shield-checkmark-outline" tone="accent" size="large" />}
        title={t('changePassword.requiredTitle')}
        description={t('changePassword.requiredDescription')}
      />
      <ChangePasswordForm currentPasswordLabel={t('changePassword.temporary')} />
      <Button variant="link" label={t('signOut.action')} onPress={() => setIsSigningOut(true)} />
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </HeaderlessLayout>
  );
}
