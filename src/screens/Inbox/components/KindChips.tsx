import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/composites/ChipGroup';
import { useFormatters } from '@/formatting/formatters';
import { useDashboard } from '@/hooks/dashboard';
import type { InboxKind } from '@/services/generated';

interface KindChipsProps {
  value: InboxKind | undefined;
  onChange: (kind: InboxKind | undefined) => void;
  /** The counts are those of the whole inbox, so they are hidden under another filter. */
  hasCounts: boolean;
}

const KINDS = [undefined, 'flow', 'leave'] as const;

export function KindChips({ value, onChange, hasCounts }: KindChipsProps) {
  const { t } = useTranslation('lists');
  const { formatNumber } = useFormatters();
  const counts = useDashboard().data?.inboxCounts;

  function getLabel(kind: InboxKind | undefined): string {
    const name = t(`kinds.${kind ?? 'all'}`);
    if (!counts || !hasCounts) return name;
    return `${name} · ${formatNumber(kind ? counts[kind] : counts.flow + counts.leave)}`;
  }

  const options = KINDS.map((kind) => ({ value: kind, label: getLabel(kind) }));
  return (
    <ChipGroup label={t('filters.kind')} options={options} value={value} onChange={onChange} />
  );
}
