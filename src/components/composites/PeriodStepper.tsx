import { View } from 'react-native';

import { IconButton } from '../primitives/IconButton';
import { Typography } from '../primitives/Typography';

interface PeriodStepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (offset: -1 | 1) => void;
  isPreviousDisabled?: boolean;
  isNextDisabled?: boolean;
}

/** The title of a week or month, between buttons for the previous and the next one. */
export function PeriodStepper({
  title,
  previousLabel,
  nextLabel,
  onStep,
  isPreviousDisabled,
  isNextDisabled,
}: PeriodStepperProps) {
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        label={previousLabel}
        isDisabled={isPreviousDisabled}
        onPress={() => onStep(-1)}
      />
      <Typography
        role="heading"
        aria-live="polite"
        variant="subtitle"
        className="flex-1 text-center"
      >
        {title}
      </Typography>
      <IconButton
        icon="chevron-forward"
        label={nextLabel}
        isDisabled={isNextDisabled}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
