import { Picker, type PickerProps } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { LabeledField } from '@/components/composites/LabeledField';
import { PickerButton } from '@/components/composites/PickerButton';
import { InputFrame } from '@/components/primitives/InputFrame';
import type { FieldOfType } from '@/forms/fields';
import { useThemeColors } from '@/theme/colors';
import tokens from '@/theme/tokens.json';

import { useField } from '../hooks/useField';

const FONT_STYLE = { fontFamily: tokens.fontFamilies.regular, fontSize: 15 };

interface DropdownProps {
  field: FieldOfType<'dropdown'>;
  value: string;
  onChange: (value: string) => void;
  isInvalid: boolean;
}

export function DropdownField({ field }: { field: FieldOfType<'dropdown'> }) {
  const { value, setValue, labelProps, isInvalid } = useField<string>(field);
  const Dropdown = Platform.OS === 'ios' ? WheelDropdown : DialogDropdown;
  return (
    <LabeledField {...labelProps}>
      <Dropdown field={field} value={value} onChange={setValue} isInvalid={isInvalid} />
    </LabeledField>
  );
}

/** On iOS the picker is a wheel that is always expanded, so a button shows and hides it. */
function WheelDropdown(props: DropdownProps) {
  const { t } = useTranslation('formFill');
  const colors = useThemeColors();
  const [isOpen, setIsOpen] = useState(false);

  function toggleWheel() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <>
      <PickerButton
        label={props.field.label}
        value={props.value}
        placeholder={t('field.chooseOption')}
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        isInvalid={props.isInvalid}
        onPress={toggleWheel}
      />
      {isOpen && (
        <ChoicePicker {...props} itemStyle={{ ...FONT_STYLE, fontSize: 17, color: colors.text }} />
      )}
    </>
  );
}

/** On Android the picker shows its selection, and opens a dialog when pressed. */
function DialogDropdown(props: DropdownProps) {
  const colors = useThemeColors();
  return (
    <InputFrame isInvalid={props.isInvalid} className="px-2">
      <ChoicePicker
        {...props}
        prompt={props.field.label}
        dropdownIconColor={colors.textMuted}
        style={{
          ...FONT_STYLE,
          flex: 1,
          minWidth: 0,
          minHeight: 46,
          borderWidth: 0,
          color: props.value ? colors.text : colors.textMuted,
          backgroundColor: colors.input,
        }}
      />
    </InputFrame>
  );
}

type ChoicePickerProps = DropdownProps &
  Pick<PickerProps<string>, 'style' | 'itemStyle' | 'prompt' | 'dropdownIconColor'>;

function ChoicePicker({ field, value, onChange, isInvalid: _, ...pickerProps }: ChoicePickerProps) {
  const { t } = useTranslation('formFill');
  return (
    <Picker
      {...pickerProps}
      accessibilityLabel={field.label}
      selectedValue={value}
      onValueChange={(choice) => onChange(choice)}
    >
      <Picker.Item label={t('field.chooseOption')} value="" />
      {field.choices.map((choice) => (
        <Picker.Item key={choice} label={choice} value={choice} />
      ))}
    </Picker>
  );
}
