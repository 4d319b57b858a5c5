import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmationSheet } from '@/components/composites/ConfirmationSheet';
import { IconTile } from '@/components/primitives/IconTile';
import { Typography } from '@/components/primitives/Typography';
import { useAlertPermission } from '@/hooks/useAlertPermission';
import { setPreferences, usePreferences } from '@/stores/preferences';

/** Says once why the app shows alerts, before the system asks for the permission. */
export function AlertPermissionSheet() {
  const { t } = useTranslation('notifications');
  const { permission, requestPermission } = useAlertPermission();
  const hasAnswered = usePreferences((preferences) => preferences.hasAnsweredAlertPrompt);

  const closeSheet = () => setPreferences({ hasAnsweredAlertPrompt: true });

  return (
    <ConfirmationSheet
      isOpen={!hasAnswered && permission !== null && permission !== 'granted'}
      onClose={closeSheet}
      title={t('prompt.title')}
      confirmLabel={t('prompt.allow')}
      confirmVariant="primary"
      cancelLabel={t('prompt.dismiss')}
      onConfirm={() => requestPermission().finally(closeSheet)}
    >
      <View className="items-center gap-4 py-3">
        <IconTile icon="notifications-outline" tone="accent" size="hero" />
        <Typography color="textMuted" className="text-center">
          {t('prompt.description')}
        </Typography>
      </View>
    </ConfirmationSheet>
  );
}
