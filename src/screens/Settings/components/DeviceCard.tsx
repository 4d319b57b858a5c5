import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Divider } from '@/components/primitives/Divider';
import type { IconName } from '@/components/primitives/Icon';
import { IconTile } from '@/components/primitives/IconTile';
import { LabelBlock } from '@/components/primitives/LabelBlock';
import { StatusPill } from '@/components/primitives/StatusPill';
import { useFormatters } from '@/formatting/formatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { DeviceSummary } from '@/services/generated';

const PLATFORM_ICONS: Record<string, IconName> = { ios: 'logo-apple', android: 'logo-android' };

export function DeviceCard({ device, onRevoke }: { device: DeviceSummary; onRevoke: () => void }) {
  const { t } = useTranslation('account');
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const { label, platform, isCurrent, isTrusted, lastSeenAt } = device;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={PLATFORM_ICONS[platform] ?? 'desktop-outline'}
          tone={isCurrent ? 'success' : 'neutral'}
        />
        <LabelBlock
          label={label}
          description={
            isCurrent
              ? t('devices.activeNow')
              : t('devices.lastSeen', { time: formatDateTime(lastSeenAt) })
          }
        />
      </View>
      <Divider />
      <View className="flex-row items-center justify-between gap-3">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          {isCurrent && <StatusPill tone="success" label={t('devices.current')} />}
          <StatusPill
            tone={isTrusted ? 'info' : 'neutral'}
            label={t(isTrusted ? 'devices.trusted' : 'devices.untrusted')}
          />
        </View>
        <Button
          variant="decline"
          size="compact"
          label={t('devices.revoke')}
          aria-label={isCurrent ? t('devices.revokeCurrent') : t('devices.revokeDevice', { label })}
          isDisabled={!isOnline}
          onPress={onRevoke}
        />
      </View>
    </Card>
  );
}
