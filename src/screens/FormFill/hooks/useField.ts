import type { FieldProps } from '@/components/composites/LabeledField';
import type { FieldValue, FormField } from '@/forms/fields';

import { useFieldErrorMessage } from './useFieldErrorMessage';
import { useFieldValue } from './useFieldValue';

/** Returns the value of `field`, and the props of the LabeledField around its input. */
export function useField<Value extends FieldValue>(field: FormField) {
  const { errorCode, ...binding } = useFieldValue<Value>(field.key);
  const error = useFieldErrorMessage(field, errorCode);
  const labelProps: FieldProps = { label: field.label, isRequired: field.required, error };
  return { ...binding, labelProps, isInvalid: error !== undefined };
}
