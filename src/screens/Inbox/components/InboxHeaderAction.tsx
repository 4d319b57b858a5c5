import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/primitives/IconButton';

import type { InboxSelection } from '../hooks/useInboxSelection';

interface InboxHeaderActionProps {
  selection: InboxSelection;
  hasItems: boolean;
}

export function InboxHeaderAction({ selection, hasItems }: InboxHeaderActionProps) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  if (selection.selectedItems) {
    return (
      <IconButton
        variant="surface"
        icon="close"
        label={t('inbox.stopSelecting')}
        onPress={selection.stopSelecting}
      />
    );
  }
  if (hasItems) {
    return (
      <IconButton
        variant="surface"
        icon="checkmark-done"
        label={t('inbox.select')}
        onPress={() => selection.setSelectedItems([])}
      />
    );
  }
  return (
    <IconButton
      variant="surface"
      icon="time-outline"
      label={t('history.title')}
      onPress={() => navigation.navigate('History')}
    />
  );
}
