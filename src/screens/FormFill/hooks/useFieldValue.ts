import { useController, useFormContext } from 'react-hook-form';

import type { FieldValue } from '@/forms/fields';
import { isBlank } from '@/forms/values';

/** Subscribes to the value and the error at `path`, and to nothing else in the form. */
export function useFieldValue<Value extends FieldValue>(path: string) {
  const { clearErrors, trigger, getValues, getFieldState } = useFormContext();
  const { field, fieldState } = useController({ name: path });
  const [fieldKey = path] = path.split('.');

  function setValue(value: Value) {
    field.onChange(value);
    if (fieldState.error) clearErrors(path);
    const tableErrorPath = `${fieldKey}.root`;
    if (getFieldState(tableErrorPath).invalid) clearErrors(tableErrorPath);
  }

  /** Checks a typed value. Whether a blank one is required is checked at submit. */
  function validate() {
    if (!isBlank(getValues(path))) void trigger(path);
  }

  return { value: field.value as Value, setValue, validate, errorCode: fieldState.error?.message };
}
