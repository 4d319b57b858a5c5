import { CheckIndicator } from './CheckIndicator';
import { LabelBlock } from './LabelBlock';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isInvalid?: boolean;
  isDisabled?: boolean;
}

export function Checkbox({
  label,
  description,
  isChecked,
  onChange,
  isInvalid,
  isDisabled,
}: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className="flex-row items-center gap-3"
    >
      <CheckIndicator isChecked={isChecked} isInvalid={isInvalid} />
      <LabelBlock label={label} description={description} />
    </Touchable>
  );
}
