import { Icon, type IconName } from '../primitives/Icon';
import { InputFrame } from '../primitives/InputFrame';
import { Touchable } from '../primitives/Touchable';
import { Typography } from '../primitives/Typography';

interface PickerButtonProps {
  /** The accessible name. */
  label: string;
  /** The formatted selection, if there is one. */
  value?: string | null;
  placeholder: string;
  icon?: IconName;
  isInvalid?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({
  label,
  value,
  placeholder,
  icon = 'chevron-down',
  isInvalid,
  onPress,
}: PickerButtonProps) {
  return (
    <Touchable
      aria-label={label}
      accessibilityValue={{ text: value || placeholder }}
      onPress={onPress}
    >
      <InputFrame isInvalid={isInvalid} className="gap-2 px-3.5 py-2.5">
        <Typography color={value ? 'text' : 'textMuted'} className="flex-1">
          {value || placeholder}
        </Typography>
        <Icon name={icon} color="textMuted" />
      </InputFrame>
    </Touchable>
  );
}
