import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../primitives/IconButton';
import { Typography } from '../primitives/Typography';
import { useAnnouncement } from '../primitives/useAnnouncement';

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
  const [initialTitle] = useState(title);
  const [hasChanged, setHasChanged] = useState(false);
  if (title !== initialTitle && !hasChanged) setHasChanged(true);
  useAnnouncement(hasChanged ? title : undefined);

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
        variant="subtitle"
        maxFontSizeMultiplier={1.4}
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
