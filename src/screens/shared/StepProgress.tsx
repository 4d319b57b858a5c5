import { View } from 'react-native';

import type { StepStatus } from '@/services/generated';

const SEGMENT_CLASSES: Record<StepStatus, string> = {
  approved: 'bg-approve',
  pending: 'bg-primary',
  declined: 'bg-danger',
  waiting: 'bg-divider',
  skipped: 'bg-divider',
};

/** One decorative segment per step. Segments shrink so that a long chain still fits. */
export function StepProgress({ statuses }: { statuses: StepStatus[] }) {
  return (
    <View aria-hidden className="max-w-24 flex-row gap-[3px]">
      {statuses.map((status, index) => (
        <View
          key={index}
          className={`h-1 w-[18px] shrink rounded-full ${SEGMENT_CLASSES[status]}`}
        />
      ))}
    </View>
  );
}
