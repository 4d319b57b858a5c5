import { LabeledField } from '@/components/composites/LabeledField';
import { LabeledInput } from '@/components/composites/LabeledInput';
import type { InputProps } from '@/components/primitives/Input';
import type { FieldOfType } from '@/forms/fields';

import { NumberInput } from '../components/NumberInput';
import { useField } from '../hooks/useField';

const INPUT_PROPS = {
  text: { returnKeyType: 'done' },
  longtext: { multiline: true },
  email: {
    returnKeyType: 'done',
    keyboardType: 'email-address',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
} satisfies Record<string, InputProps>;

export function TextField({ field }: { field: FieldOfType<'text' | 'longtext' | 'email'> }) {
  const { value, setValue, validate, labelProps } = useField<string>(field);
  return (
    <LabeledInput
      {...labelProps}
      {...INPUT_PROPS[field.type]}
      value={value}
      // Keyboards append a space to a suggested address.
      onChangeText={(text) => setValue(field.type === 'email' ? text.trim() : text)}
      onBlur={validate}
    />
  );
}

export function NumberField({ field }: { field: FieldOfType<'number'> }) {
  const { value, setValue, validate, labelProps, isInvalid } = useField<string>(field);
  return (
    <LabeledField {...labelProps}>
      <NumberInput
        aria-label={field.label}
        aria-required={field.required}
        isInvalid={isInvalid}
        value={value}
        onChangeText={setValue}
        onBlur={validate}
      />
    </LabeledField>
  );
}
