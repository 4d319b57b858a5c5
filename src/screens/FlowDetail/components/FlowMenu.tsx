import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet, type MenuItem } from '@/components/composites/MenuSheet';
import { IconButton } from '@/components/primitives/IconButton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { FlowDetail } from '@/services/generated';

import { useCopyFlow } from '../hooks/useCopyFlow';
import { useSendReminder } from '../hooks/useSendReminder';
import { CancelSheet } from './CancelSheet';
import { ReassignSheets } from './ReassignSheets';

type SheetName = 'menu' | 'reassign' | 'cancel';

function useMenuItems(flow: FlowDetail, openSheet: (name: SheetName) => void): MenuItem[] {
  const { t } = useTranslation('flowDetail');
  const isInitiator = useCurrentUser().id === flow.initiator.id;
  const reminder = useSendReminder(flow.id);
  const copy = useCopyFlow(flow.id);

  const items: (MenuItem | false)[] = [
    flow.canDecide && {
      label: t('reassign.label'),
      description: t('reassign.hint'),
      icon: 'swap-horizontal-outline',
      tone: 'info',
      onPress: () => openSheet('reassign'),
    },
    isInitiator &&
      flow.status === 'pending' && {
        label: t('remind.label'),
        description: flow.canRemind
          ? t('remind.hint', { name: flow.currentStep?.approver.name })
          : t('remind.limitReached'),
        icon: 'notifications-outline',
        tone: 'warning',
        isDisabled: !flow.canRemind || reminder.isPending,
        onPress: () => reminder.mutate(),
      },
    flow.canCopy &&
      flow.status === 'completed' && {
        label: t('copy.label'),
        description: t('copy.hint'),
        icon: 'copy-outline',
        tone: 'info',
        isDisabled: copy.isPending,
        onPress: () => copy.mutate(),
      },
    flow.canCancel && {
      label: t('cancel.label'),
      description: t('cancel.hint'),
      icon: 'close-circle-outline',
      tone: 'danger',
      onPress: () => openSheet('cancel'),
    },
  ];
  return items.filter((item) => item !== false);
}

/** The header button that offers every action besides the main one. */
export function FlowMenu({ flow, onReassigned }: { flow: FlowDetail; onReassigned?: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const items = useMenuItems(flow, setOpenSheet);
  const closeSheet = () => setOpenSheet(null);
  if (items.length === 0) return null;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={t('moreActions')}
        description={isOnline ? undefined : t('needsConnection')}
        items={items.map((item) => ({ ...item, isDisabled: item.isDisabled || !isOnline }))}
      />
      <CancelSheet flowId={flow.id} isOpen={openSheet === 'cancel'} onClose={closeSheet} />
      {flow.currentStep && (
        <ReassignSheets
          key={flow.currentStep.id}
          step={{ flowId: flow.id, stepId: flow.currentStep.id }}
          initiatorId={flow.initiator.id}
          isOpen={openSheet === 'reassign' && flow.canDecide}
          onClose={closeSheet}
          onReassigned={onReassigned}
        />
      )}
    </>
  );
}
