import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Typography } from '@/components/primitives/Typography';
import { CODE_LENGTH, parseCode } from '@/session/signInCode';

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
  onSubmit?: () => void;
}

/** Six boxes over one invisible input, so that paste, autofill and Backspace work natively. */
export function CodeInput({ code, onChange, onSubmit }: CodeInputProps) {
  const { t } = useTranslation('account');
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            testID="code-box"
            className={`h-[60px] flex-1 items-center justify-center rounded-input bg-card ${index === activeIndex ? 'border-2 border-primary' : 'border border-input-border'}`}
          >
            <Typography variant="heading">{code[index]}</Typography>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code.label')}
        value={code}
        // No maxLength: it would truncate a pasted code that contains spaces.
        onChangeText={(text) => onChange(parseCode(text, code))}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor="transparent"
        // Android can draw transparent text, and iOS ignores touches below an opacity of 0.01.
        className="absolute inset-0 text-transparent opacity-[0.02] outline-none"
      />
    </View>
  );
}
