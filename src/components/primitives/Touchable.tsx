import type { Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  isDisabled?: boolean;
  ref?: Ref<View>;
}

/** The base of every control: a role, the minimum touch target and pressed feedback. */
export function Touchable({ isDisabled = false, className = '', ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      className={`min-h-touch min-w-touch active:opacity-70 ${isDisabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    />
  );
}
