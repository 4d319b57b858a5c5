import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { LabeledInput } from '@/components/composites/LabeledInput';
import { IconButton } from '@/components/primitives/IconButton';

export function PasswordInput(props: ComponentProps<typeof LabeledInput>) {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <LabeledInput
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
