import { View } from 'react-native';

import { Card } from '@/components/primitives/Card';
import { Skeleton, SkeletonGroup } from '@/components/primitives/Skeleton';

function FieldSkeleton() {
  return (
    <View className="gap-2.5">
      <Skeleton className="h-3.5 w-24 rounded-full" />
      <Skeleton className="h-12 rounded-input" />
    </View>
  );
}

export function FormSkeleton() {
  return (
    <SkeletonGroup>
      <Card className="gap-4">
        <FieldSkeleton />
        <FieldSkeleton />
      </Card>
      <Card className="gap-4">
        <FieldSkeleton />
      </Card>
    </SkeletonGroup>
  );
}
