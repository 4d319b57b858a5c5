import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyMessage } from '@/components/composites/EmptyMessage';
import type { MyFlowsStatus } from '@/navigation/routes';

const ILLUSTRATIONS = {
  draft: { icon: 'create-outline', tone: 'info' },
  pending: { icon: 'paper-plane-outline', tone: 'accent' },
  completed: { icon: 'checkmark-done-outline', tone: 'success' },
  rejected: { icon: 'thumbs-up-outline', tone: 'success' },
} as const;

export function MyFlowsEmptyMessage({ tab }: { tab: MyFlowsStatus }) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  return (
    <EmptyMessage
      {...ILLUSTRATIONS[tab]}
      title={t(`myFlows.empty.${tab}`)}
      description={t(`myFlows.emptyDescription.${tab}`)}
      action={{ label: t('myFlows.browseForms'), onPress: () => navigation.navigate('StartFlow') }}
    />
  );
}
