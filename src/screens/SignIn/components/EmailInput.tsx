import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { LabeledInput } from '@/components/composites/LabeledInput';

export function EmailInput(props: Omit<ComponentProps<typeof LabeledInput>, 'label'>) {
  const { t } = useTranslation('account');
  return (
    <LabeledInput
      label={t('email')}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      {...props}
    />
  );
}
