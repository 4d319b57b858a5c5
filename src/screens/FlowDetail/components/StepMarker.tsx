import { View } from 'react-native';

import { Avatar } from '@/components/primitives/Avatar';
import { Icon } from '@/components/primitives/Icon';
import type { StepStatus } from '@/services/generated';

const FINISHED_MARKERS = {
  approved: { icon: 'checkmark', color: 'onApprove', backgroundClass: 'bg-approve' },
  declined: { icon: 'close', color: 'onDanger', backgroundClass: 'bg-danger' },
  skipped: { icon: 'remove', color: 'neutral', backgroundClass: 'bg-neutral-tint' },
} as const;

interface StepMarkerProps {
  status: StepStatus;
  name: string;
  hasConnector: boolean;
}

function StatusCircle({ status, name }: Omit<StepMarkerProps, 'hasConnector'>) {
  if (status === 'pending' || status === 'waiting') {
    return <Avatar name={name} tone={status === 'pending' ? 'accent' : 'neutral'} />;
  }
  const { icon, color, backgroundClass } = FINISHED_MARKERS[status];
  return (
    <View className={`h-9 w-9 items-center justify-center rounded-full ${backgroundClass}`}>
      <Icon name={icon} size={18} color={color} />
    </View>
  );
}

/** A step's circle, and the line that leads to the next step. */
export function StepMarker({ status, name, hasConnector }: StepMarkerProps) {
  const connectorClass = status === 'approved' ? 'bg-approve' : 'bg-divider';
  return (
    <View aria-hidden className="items-center">
      <StatusCircle status={status} name={name} />
      {hasConnector && <View className={`my-1 w-0.5 flex-1 rounded-full ${connectorClass}`} />}
    </View>
  );
}
