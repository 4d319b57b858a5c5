import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLayout } from '@/components/layouts/FormLayout';
import { Card } from '@/components/primitives/Card';
import { useResetPassword } from '@/hooks/auth';
import type { StackScreenProps } from '@/navigation/routes';
import { NewPasswordInput } from '@/screens/shared/NewPasswordInput';
import { meetsPasswordRules } from '@/session/passwordRules';
import { CODE_LENGTH } from '@/session/signInCode';

import { ChallengeSubmitButton } from './components/ChallengeSubmitButton';
import { CodeEntry } from './components/CodeEntry';

export function ResetPasswordScreen({ route }: StackScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('account');
  const reset = useResetPassword();
  const [code, setCode] = useState('');
  const [newPassword, setNewPassword] = useState('');
  const isComplete = code.length === CODE_LENGTH && meetsPasswordRules(newPassword);

  function submitReset() {
    if (isComplete && !reset.isPending) {
      const { challenge } = route.params;
      reset.mutate({ challenge, code, newPassword });
    }
  }

  return (
    <FormLayout>
      <CodeEntry {...route.params} code={code} onChange={setCode} />
      <Card>
        <NewPasswordInput
          value={newPassword}
          onChangeText={setNewPassword}
          onSubmitEditing={submitReset}
        />
      </Card>
      <ChallengeSubmitButton
        label={t('changePassword.submit')}
        request={reset}
        isDisabled={!isComplete}
        onPress={submitReset}
      />
    </FormLayout>
  );
}
