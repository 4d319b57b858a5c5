import { useController, type Control, type Path } from 'react-hook-form';

/** Returns the props that bind a text input to the field `name`. */
export function useTextField<Values extends Record<string, string>>(
  control: Control<Values>,
  name: Path<Values>,
  errorMessage: string,
) {
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.invalid ? errorMessage : undefined,
  };
}
