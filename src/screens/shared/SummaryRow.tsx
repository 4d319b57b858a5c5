import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/Card';
import { StatusPill } from '@/components/primitives/StatusPill';
import { Typography } from '@/components/primitives/Typography';
import type { Tone } from '@/theme/colors';

interface SummaryRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  status?: { label: string; tone: Tone };
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A one-line card for a period of leave or a delegation. */
export function SummaryRow({
  leading,
  title,
  subtitle,
  status,
  trailing,
  onPress,
}: SummaryRowProps) {
  const label = [title, subtitle, status?.label].filter(Boolean).join(', ');
  return (
    <Card
      {...(onPress && { onPress, 'aria-label': label })}
      className="flex-row items-center gap-3"
    >
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
        <View className="shrink grow gap-0.5">
          <Typography variant="label">{title}</Typography>
          <Typography variant="detail" color="textMuted">
            {subtitle}
          </Typography>
        </View>
        {status && <StatusPill {...status} />}
      </View>
      {trailing}
    </Card>
  );
}
