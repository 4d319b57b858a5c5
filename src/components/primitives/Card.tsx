import { View, type ViewProps } from 'react-native';

import { Touchable } from './Touchable';

interface CardProps extends Omit<ViewProps, 'style'> {
  /** Makes the whole card one control. */
  onPress?: () => void;
  onLongPress?: () => void;
  /** `rows` leaves the vertical spacing to rows that have their own padding. */
  padding?: 'regular' | 'rows' | 'none';
}

const PADDING_CLASSES = { regular: 'p-4', rows: 'px-4 py-1', none: '' };

export function Card({ padding = 'regular', className = '', ...props }: CardProps) {
  const cardClass = `rounded-card bg-card ${PADDING_CLASSES[padding]} ${className}`;
  if (props.onPress) return <Touchable className={cardClass} {...props} />;
  return <View className={cardClass} {...props} />;
}
