import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/composites/ChoiceSheet';
import { IconButton } from '@/components/primitives/IconButton';
import { IconTile } from '@/components/primitives/IconTile';
import type { InboxKind } from '@/services/generated';

/** Holds the filter by request type, and returns its button, sheet and entry for ActiveFilters. */
export function useKindFilter() {
  const { t } = useTranslation('lists');
  const [kind, setKind] = useState<InboxKind>();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('management.kindTitle');
  const options = [
    { value: undefined, label: t('kinds.all'), leading: <IconTile icon="albums-outline" /> },
    {
      value: 'flow',
      label: t('kinds.flow'),
      leading: <IconTile icon="documents-outline" tone="info" />,
    },
    {
      value: 'leave',
      label: t('kinds.leave'),
      leading: <IconTile icon="sunny-outline" tone="warning" />,
    },
  ] as const;

  return {
    kind,
    label: kind && t(`kinds.${kind}`),
    onRemove: () => setKind(undefined),
    button: (
      <IconButton
        icon="options-outline"
        color="textMuted"
        label={title}
        onPress={() => setIsOpen(true)}
      />
    ),
    sheet: (
      <ChoiceSheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={kind}
        onChange={setKind}
      />
    ),
  };
}
