import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  trailingIcon?: IconName;
  /** Tints an unselected chip, which would otherwise be invisible on a card or a sheet. */
  isOnCard?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  trailingIcon,
  isOnCard = false,
  'aria-label': accessibleName = label,
}: ChipProps) {
  const unselectedClass = isOnCard ? 'bg-neutral-tint' : 'bg-card';
  const color = isSelected ? 'onSelected' : 'neutral';
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className="max-w-full justify-center py-[3px]"
    >
      {/* A pill up to the largest text size. A larger radius would clip a label that wraps. */}
      <View
        className={`flex-row items-center justify-center gap-1 rounded-[28px] px-3.5 py-2.5 ${isSelected ? 'bg-selected' : unselectedClass}`}
      >
        <Typography variant="detail" weight="bold" color={color} className="shrink">
          {label}
        </Typography>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}
