import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { Typography } from '@/components/primitives/Typography';
import { MIN_PASSWORD_LENGTH, PASSWORD_RULES } from '@/session/passwordRules';

import { PasswordInput } from './PasswordInput';

type NewPasswordInputProps = Omit<ComponentProps<typeof PasswordInput>, 'label'> & {
  value: string;
};

/** A password input that ticks off each rule as the user types. */
export function NewPasswordInput(props: NewPasswordInputProps) {
  const { t } = useTranslation('account');
  return (
    <View className="gap-3">
      <PasswordInput
        label={t('changePassword.new')}
        icon="key-outline"
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH}; required: lower; required: digit;`}
        returnKeyType="done"
        {...props}
      />
      <View className="gap-1.5">
        {PASSWORD_RULES.map(({ name, isMet }) => (
          <RuleStatus
            key={name}
            rule={t(`changePassword.rules.${name}`, { count: MIN_PASSWORD_LENGTH })}
            isMet={isMet(props.value)}
          />
        ))}
      </View>
    </View>
  );
}

function RuleStatus({ rule, isMet }: { rule: string; isMet: boolean }) {
  const { t } = useTranslation('account');
  const color = isMet ? 'success' : 'textMuted';
  return (
    <View
      accessible
      aria-label={t(isMet ? 'changePassword.ruleMet' : 'changePassword.ruleUnmet', { rule })}
      className="flex-row items-center gap-2"
    >
      <Icon name={isMet ? 'checkmark-circle' : 'ellipse-outline'} size={18} color={color} />
      <Typography variant="detail" weight="semibold" color={color} className="flex-1">
        {rule}
      </Typography>
    </View>
  );
}
