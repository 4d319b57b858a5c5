import { useState } from 'react';
import { Platform } from 'react-native';

import { Input, type InputProps } from '@/components/primitives/Input';
import { NUMBER_SEPARATORS } from '@/formatting/numbers';
import { toNumberText, toNumberValue } from '@/forms/numbers';
import { useLanguage } from '@/locales/i18n';

interface NumberInputProps extends InputProps {
  /** In the API's decimal format. */
  value: string;
  onChangeText: (value: string) => void;
}

export function NumberInput({ value, onChangeText, ...inputProps }: NumberInputProps) {
  const decimalSeparator = NUMBER_SEPARATORS[useLanguage()].decimal;
  const [typedText, setTypedText] = useState('');
  // "12," and "12" have the same value, so the text stays as typed while it gives `value`.
  const isTypedValue = toNumberValue(typedText, decimalSeparator) === value;

  function handleChangeText(text: string) {
    setTypedText(text);
    onChangeText(toNumberValue(text, decimalSeparator));
  }

  return (
    <Input
      value={isTypedValue ? typedText : toNumberText(value, decimalSeparator)}
      onChangeText={handleChangeText}
      // The decimal pad of iOS has no minus sign.
      keyboardType={Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' })}
      returnKeyType="done"
      autoCorrect={false}
      {...inputProps}
    />
  );
}
