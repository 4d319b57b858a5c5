import { View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { Typography } from '../primitives/Typography';

interface SummaryCardProps {
  label: string;
  figure: string;
  description: string;
  actionLabel?: string;
  onPress: () => void;
}

/** The screen's most important figure, on navy. The whole card is one control. */
export function SummaryCard({
  label,
  figure,
  description,
  actionLabel,
  onPress,
}: SummaryCardProps) {
  return (
    <Touchable
      aria-label={`${label}: ${figure}. ${description}`}
      onPress={onPress}
      className="flex-row flex-wrap items-center justify-between gap-3 rounded-card bg-summary-card p-5"
    >
      <View className="grow basis-32">
        <Typography variant="detail" weight="bold" color="onSummaryCardMuted">
          {label}
        </Typography>
        <Typography variant="figure" color="onSummaryCard">
          {figure}
        </Typography>
        <Typography variant="detail" color="onSummaryCardMuted">
          {description}
        </Typography>
      </View>
      {actionLabel ? (
        <View className="min-h-touch flex-row items-center gap-2 rounded-full bg-on-summary-card px-5">
          <Typography variant="label" color="summaryCard">
            {actionLabel}
          </Typography>
          <Icon name="arrow-forward" size={18} color="summaryCard" />
        </View>
      ) : null}
    </Touchable>
  );
}
