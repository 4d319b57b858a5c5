import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/composites/ConfirmationSheet';
import { useSignOut } from '@/hooks/auth';

import { UnsyncedDraftsWarning } from './UnsyncedDraftsWarning';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps) {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('signOut.title')}
      description={t('signOut.description')}
      confirmLabel={t('signOut.action')}
      onConfirm={() => signOut()}
    >
      <UnsyncedDraftsWarning />
    </ConfirmationSheet>
  );
}
