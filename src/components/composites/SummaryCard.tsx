import { View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { Typography } from '../primitives/Typography';

interface SummaryCardProps {
  label: string;
  figure: string;
  description: string;
  onPress: () => void;
  action?: { label: string; onPress: () => void };
}

/** The screen's most important figure, on navy. */
export function SummaryCard({ label, figure, description, onPress, action }: SummaryCardProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-3 rounded-card bg-summary-card p-5">
      <Touchable
        aria-label={`${label}: ${figure}`}
        accessibilityHint={description}
        onPress={onPress}
        className="max-w-full grow"
      >
        <Typography variant="detail" weight="bold" color="onSummaryCardMuted">
          {label}
        </Typography>
        <Typography variant="figure" color="onSummaryCard">
          {figure}
        </Typography>
        <Typography variant="detail" color="onSummaryCardMuted">
          {description}
        </Typography>
      </Touchable>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          className="flex-row items-center gap-2 rounded-full bg-on-summary-card px-5 py-2"
        >
          <Typography variant="label" color="summaryCard">
            {action.label}
          </Typography>
          <Icon name="arrow-forward" size={18} color="summaryCard" />
        </Touchable>
      )}
    </View>
  );
}
