import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/primitives/Avatar';
import { Card } from '@/components/primitives/Card';
import { Divider } from '@/components/primitives/Divider';
import { Typography } from '@/components/primitives/Typography';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsCompactLayout } from '@/theme/useIsCompactLayout';

export function ProfileCard() {
  const { t } = useTranslation('account');
  const { name, email, organization, manager } = useCurrentUser();
  const isCompact = useIsCompactLayout();
  return (
    <Card className="gap-3.5">
      <View className={`gap-3.5 ${isCompact ? '' : 'flex-row items-center'}`}>
        <Avatar name={name} size="extraLarge" />
        <View className="shrink">
          <Typography variant="title">{name}</Typography>
          <Typography variant="detail" color="textMuted">
            {email}
          </Typography>
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap gap-3">
        <ProfileField label={t('settings.organization')} value={organization.name} />
        {manager && <ProfileField label={t('settings.manager')} value={manager.name} />}
      </View>
    </Card>
  );
}

function ProfileField({ label, value }: { label: string; value: string }) {
  return (
    <View className="min-w-[45%] shrink grow gap-0.5">
      <Typography variant="caption" color="textMuted">
        {label}
      </Typography>
      <Typography weight="semibold">{value}</Typography>
    </View>
  );
}
