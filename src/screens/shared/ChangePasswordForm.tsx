import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FooterActions } from '@/components/layouts/FooterActions';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { useChangePassword } from '@/hooks/auth';
import { useIsOnline } from '@/hooks/useIsOnline';
import { meetsPasswordRules } from '@/session/passwordRules';

import { ErrorBanner } from './ErrorBanner';
import { NewPasswordInput } from './NewPasswordInput';
import { PasswordInput } from './PasswordInput';

interface ChangePasswordFormProps {
  currentPasswordLabel: string;
  onChanged?: () => void;
}

export function ChangePasswordForm({ currentPasswordLabel, onChanged }: ChangePasswordFormProps) {
  const { t } = useTranslation(['account', 'common']);
  const isOnline = useIsOnline();
  const change = useChangePassword();
  const newPasswordRef = useRef<TextInput>(null);
  const [currentPassword, setCurrentPassword] = useState('');
  const [newPassword, setNewPassword] = useState('');
  const canSubmit = isOnline && currentPassword !== '' && meetsPasswordRules(newPassword);

  function submitChange() {
    if (canSubmit && !change.isPending) {
      change.mutate({ currentPassword, newPassword }, { onSuccess: onChanged });
    }
  }

  return (
    <>
      <Card className="gap-4">
        <PasswordInput
          label={currentPasswordLabel}
          value={currentPassword}
          onChangeText={setCurrentPassword}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
        <NewPasswordInput
          ref={newPasswordRef}
          value={newPassword}
          onChangeText={setNewPassword}
          onSubmitEditing={submitChange}
        />
        <ErrorBanner error={change.error} />
      </Card>
      <FooterActions note={isOnline ? undefined : t('common:needsConnection')}>
        <Button
          label={t('changePassword.submit')}
          className="mt-2"
          isLoading={change.isPending}
          isDisabled={!canSubmit}
          onPress={submitChange}
        />
      </FooterActions>
    </>
  );
}
