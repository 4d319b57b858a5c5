import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BareInput, type BareInputProps } from './BareInput';
import { Icon, type IconName } from './Icon';
import { InputFrame } from './InputFrame';

export interface InputProps extends BareInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export function Input({
  icon,
  trailing,
  isInvalid,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isInvalid={isInvalid} isFocused={isFocused}>
      {icon && (
        <View className="-mr-1 pl-3.5">
          <Icon name={icon} />
        </View>
      )}
      <BareInput
        aria-invalid={isInvalid}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={`px-3.5 ${inputProps.multiline ? 'max-h-48 min-h-24' : ''} ${className}`}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}
