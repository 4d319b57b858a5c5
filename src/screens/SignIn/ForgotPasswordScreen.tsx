import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormLayout } from '@/components/layouts/FormLayout';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { IconTile } from '@/components/primitives/IconTile';
import { useRequestPasswordReset } from '@/hooks/auth';
import type { StackScreenProps } from '@/navigation/routes';
import { ErrorBanner } from '@/screens/shared/ErrorBanner';

import { AuthHeading } from './components/AuthHeading';
import { EmailInput } from './components/EmailInput';
import { emailSchema } from './credentialSchemas';
import { useTextField } from './hooks/useTextField';

export function ForgotPasswordScreen({ navigation, route }: StackScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation('account');
  const resetRequest = useRequestPasswordReset();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(emailSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const emailField = useTextField(control, 'email', t('emailRequired'));

  const submitEmail = handleSubmit(({ email }) =>
    resetRequest.mutate(email, {
      onSuccess: (challenge) => navigation.navigate('ResetPassword', { challenge, email }),
    }),
  );

  return (
    <FormLayout>
      <AuthHeading
        emblem={<IconTile icon="key-outline" tone="accent" size="large" />}
        title={t('forgotPassword.title')}
        description={t('forgotPassword.description')}
      />
      <Card className="gap-4">
        <EmailInput {...emailField} returnKeyType="send" onSubmitEditing={() => submitEmail()} />
        <ErrorBanner error={resetRequest.error} />
      </Card>
      <Button
        label={t('forgotPassword.submit')}
        className="mt-2.5"
        isLoading={resetRequest.isPending}
        onPress={submitEmail}
      />
    </FormLayout>
  );
}
