import type { ColorName } from '@/theme/colors';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `surface` draws a card-colored circle, for a button on the page background. */
  variant?: 'plain' | 'surface';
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
  color = 'text',
  badgeCount = 0,
  isDisabled,
  className = '',
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      className={`items-center justify-center rounded-full ${variant === 'surface' ? 'bg-card' : ''} ${className}`}
    >
      <Icon name={icon} size={22} color={color} />
      <CountBadge count={badgeCount} className="right-0 top-0" />
    </Touchable>
  );
}
