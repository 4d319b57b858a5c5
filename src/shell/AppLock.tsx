import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { AppLogo } from '@/components/primitives/AppLogo';
import { Button } from '@/components/primitives/Button';
import { Typography } from '@/components/primitives/Typography';
import { useSignOut } from '@/hooks/auth';

import { FullScreenMessage } from './FullScreenMessage';
import { useAppLock } from './useAppLock';

/** Covers the app, open sheets included, without unmounting it. */
export function AppLock() {
  const { isCovered, unlock } = useAppLock();
  if (!isCovered) {
    return null;
  }

  const lockScreen = <LockScreen onUnlock={unlock} />;
  // iOS cannot present a modal over an open sheet.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{lockScreen}</FullWindowOverlay>
  ) : (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {lockScreen}
    </Modal>
  );
}

function LockScreen({ onUnlock }: { onUnlock: () => Promise<void> }) {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  return (
    <FullScreenMessage>
      <View className="grow items-center justify-center gap-2 py-8">
        <AppLogo />
        <Typography role="heading" variant="title" className="mt-4 text-center">
          {t('lock.title')}
        </Typography>
        <Typography color="textMuted" className="text-center">
          {t('lock.description')}
        </Typography>
      </View>
      <View className="gap-1">
        <Button icon="lock-open-outline" label={t('lock.unlock')} onPress={onUnlock} />
        <Button
          variant="link"
          label={t('lock.usePassword')}
          onPress={() => signOut('session_ended')}
        />
      </View>
    </FullScreenMessage>
  );
}
