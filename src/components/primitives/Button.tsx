import { useRef } from 'react';
import { ActivityIndicator } from 'react-native';

import { useThemeColors } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { containerClass: 'bg-primary px-4', color: 'onPrimary' },
  secondary: { containerClass: 'bg-neutral-tint px-3', color: 'text' },
  surface: { containerClass: 'bg-card px-5', color: 'text' },
  approve: { containerClass: 'bg-approve px-4', color: 'onApprove' },
  decline: { containerClass: 'bg-danger-tint px-4', color: 'danger' },
  danger: { containerClass: 'bg-danger px-4', color: 'onDanger' },
  link: { containerClass: '', color: 'accent' },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, further presses are ignored. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  className = '',
  'aria-label': accessibleName = label,
}: ButtonProps) {
  const colors = useThemeColors();
  const isPressPending = useRef(false);
  const { containerClass, color } = VARIANTS[variant];
  const isCompact = size === 'compact';

  function handlePress() {
    if (isLoading || isPressPending.current) return;
    const result = onPress();
    if (result instanceof Promise) {
      isPressPending.current = true;
      void result.finally(() => (isPressPending.current = false));
    }
  }

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={handlePress}
      className={`flex-row items-center justify-center gap-1.5 rounded-full ${isCompact ? 'py-2' : 'py-3.5'} ${containerClass} ${className}`}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Typography
        variant={isCompact ? 'detail' : 'label'}
        weight="bold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Typography>
    </Touchable>
  );
}
