import { View } from 'react-native';

import { Icon } from './Icon';

interface CheckIndicatorProps {
  isChecked: boolean;
  shape?: 'square' | 'circle';
  isInvalid?: boolean;
}

/** The box of a checkbox. The enclosing control carries the role and the state. */
export function CheckIndicator({ isChecked, shape = 'square', isInvalid }: CheckIndicatorProps) {
  const uncheckedClass = isInvalid ? 'border-danger' : 'border-input-border';
  return (
    <View
      className={`h-6 w-6 items-center justify-center border-[1.5px] ${shape === 'circle' ? 'rounded-full' : 'rounded-lg'} ${isChecked ? 'border-selected bg-selected' : uncheckedClass}`}
    >
      {isChecked && <Icon name="checkmark" size={16} color="onSelected" />}
    </View>
  );
}
