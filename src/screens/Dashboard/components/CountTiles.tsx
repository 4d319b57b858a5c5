import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/primitives/Card';
import { Typography } from '@/components/primitives/Typography';
import { useFormatters } from '@/formatting/formatters';
import type { Dashboard } from '@/services/generated';
import { useIsCompactLayout } from '@/theme/useIsCompactLayout';

// On a wide phone the tiles stay in columns at text sizes that would break their words.
const MAX_COLUMN_FONT_SCALE = 1.2;

export function CountTiles({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const { leaveBalance, completedStartDate: startDate } = dashboard;
  return (
    <View className={`gap-2.5 ${isCompact ? '' : 'flex-row'}`}>
      <CountTile
        label={t('dashboard.pending')}
        count={dashboard.pendingFlowCount}
        onPress={() => navigation.navigate('MyFlows', { status: 'pending' })}
      />
      <CountTile
        label={t('dashboard.completed')}
        count={dashboard.completedFlowCount}
        onPress={() => navigation.navigate('MyFlows', { status: 'completed', startDate })}
      />
      <CountTile
        label={t('dashboard.leaveBalance')}
        count={leaveBalance?.available ?? 0}
        hint={leaveBalance?.leaveTypeName}
        onPress={() => navigation.navigate('Leave')}
      />
    </View>
  );
}

interface CountTileProps {
  label: string;
  count: number | string;
  hint?: string;
  onPress: () => void;
}

function CountTile({ label, count, hint, onPress }: CountTileProps) {
  const isCompact = useIsCompactLayout();
  const figure = useFormatters().formatNumber(count);
  return (
    <Card
      aria-label={`${label}: ${figure}`}
      accessibilityHint={hint}
      onPress={onPress}
      padding="none"
      className={`justify-between gap-1 ${isCompact ? 'flex-row items-center px-4 py-2.5' : 'flex-1 py-3.5 pl-3.5 pr-2'}`}
    >
      <Typography
        variant={isCompact ? 'detail' : 'caption'}
        weight="semibold"
        color="textMuted"
        maxFontSizeMultiplier={isCompact ? 2 : MAX_COLUMN_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Typography>
      <Typography variant="heading" numberOfLines={1}>
        {figure}
      </Typography>
    </Card>
  );
}
