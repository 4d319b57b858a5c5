import { View } from 'react-native';

import { Typography } from './Typography';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  className?: string;
}

/** A decorative count. The control that it sits on includes the count in its accessible name. */
export function CountBadge({ count, className = '' }: CountBadgeProps) {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={`absolute min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-primary px-1 ${className}`}
    >
      <Typography variant="micro" color="onPrimary">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Typography>
    </View>
  );
}
