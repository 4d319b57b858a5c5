import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/composites/Toast';
import { FormLayout } from '@/components/layouts/FormLayout';
import { Typography } from '@/components/primitives/Typography';
import type { StackScreenProps } from '@/navigation/routes';
import { ChangePasswordForm } from '@/screens/shared/ChangePasswordForm';

export function ChangePasswordScreen({ navigation }: StackScreenProps<'ChangePassword'>) {
  const { t } = useTranslation('account');

  function handleChanged() {
    showToast(t('changePassword.done'));
    navigation.goBack();
  }

  return (
    <FormLayout title={t('changePassword.title')}>
      <ChangePasswordForm
        currentPasswordLabel={t('changePassword.current')}
        onChanged={handleChanged}
      />
      <Typography variant="detail" color="textMuted" className="pt-2 text-center">
        {t('changePassword.note')}
      </Typography>
    </FormLayout>
  );
}
