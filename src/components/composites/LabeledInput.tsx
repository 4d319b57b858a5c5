import { Input, type InputProps } from '../primitives/Input';
import { LabeledField, type FieldProps } from './LabeledField';

export function LabeledInput({
  label,
  isRequired,
  hint,
  error,
  ...inputProps
}: FieldProps & InputProps) {
  return (
    <LabeledField label={label} isRequired={isRequired} hint={hint} error={error}>
      <Input
        aria-label={label}
        aria-required={isRequired}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </LabeledField>
  );
}
