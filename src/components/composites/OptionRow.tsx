import type { ReactNode } from 'react';

import { CheckIndicator } from '../primitives/CheckIndicator';
import { LabelBlock } from '../primitives/LabelBlock';
import { Touchable } from '../primitives/Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a single-choice list. */
export function OptionRow({ label, description, leading, isSelected, onPress }: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={onPress}
      className="flex-row items-center gap-3 py-2"
    >
      {leading}
      <LabelBlock label={label} description={description} />
      <CheckIndicator isChecked={isSelected} shape="circle" />
    </Touchable>
  );
}
