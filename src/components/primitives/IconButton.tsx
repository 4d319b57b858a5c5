import type { ColorName } from '@/theme/colors';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BACKGROUND_CLASSES = { plain: '', surface: 'bg-card', primary: 'bg-primary' };

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `surface` draws a card-colored circle, for a button on the page background. */
  variant?: keyof typeof BACKGROUND_CLASSES;
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  badgeCount = 0,
  isDisabled,
  className = '',
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      className={`items-center justify-center rounded-full ${BACKGROUND_CLASSES[variant]} ${className}`}
    >
      <Icon name={icon} size={22} color={color} />
      <CountBadge count={badgeCount} className="right-0 top-0" />
    </Touchable>
  );
}
