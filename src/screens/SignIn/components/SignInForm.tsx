import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { useSignIn } from '@/hooks/auth';
import { ErrorBanner } from '@/screens/shared/ErrorBanner';
import { PasswordInput } from '@/screens/shared/PasswordInput';

import { credentialsSchema } from '../credentialSchemas';
import { useTextField } from '../hooks/useTextField';
import { EmailInput } from './EmailInput';

export function SignInForm() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const signIn = useSignIn();
  const { control, handleSubmit, setFocus, resetField } = useForm({
    resolver: yupResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const emailField = useTextField(control, 'email', t('emailRequired'));
  const passwordField = useTextField(control, 'password', t('passwordRequired'));

  const submitCredentials = handleSubmit((credentials) => {
    if (!signIn.isPending) {
      const { email } = credentials;
      signIn.mutate(credentials, {
        onSuccess: (challenge) => challenge && navigation.navigate('Code', { challenge, email }),
      });
    }
  });

  function openForgotPassword() {
    signIn.reset();
    resetField('password');
    navigation.navigate('ForgotPassword', { email: emailField.value });
  }

  return (
    <>
      <Card className="gap-4">
        <EmailInput
          {...emailField}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordInput
          {...passwordField}
          label={t('password')}
          returnKeyType="go"
          onSubmitEditing={() => submitCredentials()}
        />
        <ErrorBanner error={signIn.error} />
      </Card>
      <Button
        label={t('signIn.submit')}
        className="mt-2.5"
        isLoading={signIn.isPending}
        onPress={submitCredentials}
      />
      <Button variant="link" label={t('signIn.forgotPassword')} onPress={openForgotPassword} />
    </>
  );
}
