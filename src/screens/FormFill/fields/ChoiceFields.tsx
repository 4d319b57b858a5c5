import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LabeledField } from '@/components/composites/LabeledField';
import { CheckIndicator } from '@/components/primitives/CheckIndicator';
import { Chip } from '@/components/primitives/Chip';
import { FieldError } from '@/components/primitives/FieldError';
import { Touchable } from '@/components/primitives/Touchable';
import { Typography } from '@/components/primitives/Typography';
import type { FieldOfType } from '@/forms/fields';
import { RatingInput } from '@/screens/shared/RatingStars';

import { useField } from '../hooks/useField';

export function MultiselectField({ field }: { field: FieldOfType<'multiselect'> }) {
  const { t } = useTranslation('formFill');
  const { value, setValue, labelProps } = useField<string[]>(field);

  function toggleChoice(toggledChoice: string) {
    const isSelected = (choice: string) =>
      choice === toggledChoice ? !value.includes(choice) : value.includes(choice);
    setValue(field.choices.filter(isSelected));
  }

  return (
    <LabeledField {...labelProps} hint={t('field.chooseMany')}>
      <View role="group" aria-label={field.label} className="flex-row flex-wrap gap-x-2">
        {field.choices.map((choice) => (
          <Chip
            key={choice}
            role="checkbox"
            isOnCard
            label={choice}
            isSelected={value.includes(choice)}
            trailingIcon={value.includes(choice) ? 'checkmark' : undefined}
            onPress={() => toggleChoice(choice)}
          />
        ))}
      </View>
    </LabeledField>
  );
}

export function CheckboxField({ field }: { field: FieldOfType<'checkbox'> }) {
  const { t } = useTranslation();
  const { value, setValue, labelProps, isInvalid } = useField<boolean>(field);
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={field.label}
        aria-checked={value}
        accessibilityHint={field.required ? t('required') : undefined}
        onPress={() => setValue(!value)}
        className="flex-row items-center gap-3"
      >
        <CheckIndicator isChecked={value} isInvalid={isInvalid} />
        <Typography className="flex-1">
          {field.label}
          {field.required && (
            <Typography weight="bold" color="danger">
              {'\u00a0*'}
            </Typography>
          )}
        </Typography>
      </Touchable>
      <FieldError message={labelProps.error} />
    </View>
  );
}

export function RatingField({ field }: { field: FieldOfType<'rating'> }) {
  const { value, setValue, labelProps } = useField<number | null>(field);
  return (
    <LabeledField {...labelProps}>
      <RatingInput label={field.label} value={value} onChange={setValue} />
    </LabeledField>
  );
}
