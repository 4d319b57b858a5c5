import { View } from 'react-native';

import { Card } from '@/components/primitives/Card';
import { Divider } from '@/components/primitives/Divider';
import { Skeleton, SkeletonGroup } from '@/components/primitives/Skeleton';

function PersonSkeleton() {
  return (
    <View className="flex-row items-center gap-3">
      <Skeleton className="h-8 w-8 rounded-full" />
      <Skeleton className="h-3.5 w-2/5 rounded-full" />
    </View>
  );
}

/** The placeholder for the detail screen of a flow or a leave request. */
export function RequestSkeleton() {
  return (
    <SkeletonGroup>
      <Card className="gap-3">
        <Skeleton className="h-6 w-28 rounded-full" />
        <Skeleton className="h-6 w-3/4 rounded-full" />
        <Divider />
        <PersonSkeleton />
      </Card>
      <Card className="gap-3">
        <Skeleton className="h-3 w-1/4 rounded-full" />
        <Skeleton className="h-4 w-3/5 rounded-full" />
        <Divider />
        <Skeleton className="h-24 rounded-tile" />
      </Card>
      <Card className="gap-5">
        <PersonSkeleton />
        <PersonSkeleton />
      </Card>
    </SkeletonGroup>
  );
}
