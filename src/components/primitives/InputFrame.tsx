import type { ReactNode } from 'react';
import { View } from 'react-native';

interface InputFrameProps {
  isInvalid?: boolean;
  isFocused?: boolean;
  className?: string;
  children: ReactNode;
}

/** The bordered box shared by text inputs and the fields that open a picker. */
export function InputFrame({ isInvalid, isFocused, className = '', children }: InputFrameProps) {
  const validBorderClass = isFocused ? 'border-selected' : 'border-input-border';
  return (
    <View
      className={`min-h-control flex-row items-center overflow-hidden rounded-input border bg-input ${isInvalid ? 'border-danger' : validBorderClass} ${className}`}
    >
      {children}
    </View>
  );
}
