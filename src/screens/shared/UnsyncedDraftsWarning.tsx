import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/composites/Banner';
import { useLocalDrafts } from '@/hooks/drafts';

/** Says how many drafts a sign-out would lose. Renders nothing if the server has them all. */
export function UnsyncedDraftsWarning() {
  const { t } = useTranslation('account');
  const count = useLocalDrafts().filter((draft) => !draft.isSynced).length;
  return count > 0 && <Banner tone="warning" message={t('signOut.unsyncedDrafts', { count })} />;
}
