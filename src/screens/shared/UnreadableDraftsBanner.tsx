import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/composites/Banner';
import { useLoadDrafts } from '@/hooks/drafts';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { deleteUnreadableDrafts, useDraftsStore } from '@/stores/drafts';

/** Explains why a draft is missing from the list: its entry on the device is corrupt. */
export function UnreadableDraftsBanner() {
  const { t } = useTranslation('formFill');
  const userId = useCurrentUser().id;
  const isLoaded = useLoadDrafts();
  const count = useDraftsStore((state) => state.unreadableIds.length);
  if (!isLoaded || count === 0) return null;
  return (
    <Banner
      tone="warning"
      message={t('draft.damaged', { count })}
      action={{ label: t('draft.dismiss'), onPress: () => void deleteUnreadableDrafts(userId) }}
    />
  );
}
