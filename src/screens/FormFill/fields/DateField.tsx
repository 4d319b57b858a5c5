import { LabeledField } from '@/components/composites/LabeledField';
import type { FieldOfType } from '@/forms/fields';

import { DateInput } from '../components/DateInput';
import { useField } from '../hooks/useField';

export function DateField({ field }: { field: FieldOfType<'date'> }) {
  const { value, setValue, labelProps, isInvalid } = useField<string>(field);
  return (
    <LabeledField {...labelProps}>
      <DateInput
        label={field.label}
        value={value}
        onChange={setValue}
        minDate={field.min}
        maxDate={field.max}
        isInvalid={isInvalid}
      />
    </LabeledField>
  );
}
