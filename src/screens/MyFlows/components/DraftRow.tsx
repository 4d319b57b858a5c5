import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/primitives/IconButton';
import { useFormatters } from '@/formatting/formatters';
import { useRequestHeadlines } from '@/screens/shared/hooks/useRequestHeadlines';
import { RequestCard } from '@/screens/shared/RequestCard';

import type { MyFlowsItem } from '../hooks/useMyFlows';

interface DraftRowProps {
  draft: MyFlowsItem;
  onDelete: (draft: MyFlowsItem) => void;
}

export const DraftRow = memo(function DraftRow({ draft, onDelete }: DraftRowProps) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { getFlowHeadline } = useRequestHeadlines();
  const isUnsynced = 'isSynced' in draft && !draft.isSynced;
  const time = formatDateTime(draft.updatedAt);
  // Delete lies over the card, not inside it: a screen reader cannot reach a nested control.
  return (
    <View>
      <RequestCard
        {...getFlowHeadline(draft)}
        subtitle={draft.title || t('myFlows.untitled')}
        caption={t(isUnsynced ? 'myFlows.editedOnPhone' : 'myFlows.edited', { time })}
        accessory={<View className="w-8" />}
        onPress={() => navigation.navigate('FormFill', { formId: draft.formId, flowId: draft.id })}
      />
      <IconButton
        icon="trash-outline"
        color="textMuted"
        label={t('myFlows.deleteDraftNamed', { name: draft.title || draft.formName })}
        onPress={() => onDelete(draft)}
        className="absolute bottom-2 right-1.5"
      />
    </View>
  );
});
