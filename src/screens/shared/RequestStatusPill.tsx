import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/primitives/StatusPill';

import { STATUS_TONES, type RequestStatus } from './statuses';

export function RequestStatusPill({ status }: { status: RequestStatus }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
