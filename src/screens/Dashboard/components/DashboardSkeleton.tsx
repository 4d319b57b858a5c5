import { View } from 'react-native';

import { Card } from '@/components/primitives/Card';
import { Skeleton, SkeletonGroup } from '@/components/primitives/Skeleton';

const TILE_COUNT = 3;
const SHORTCUT_COUNT = 4;

export function DashboardSkeleton() {
  return (
    <SkeletonGroup>
      <Card className="h-32 justify-between">
        <Skeleton className="h-3.5 w-2/5 rounded-full" />
        <Skeleton className="h-10 w-12 rounded-tile" />
        <Skeleton className="h-3.5 w-1/2 rounded-full" />
      </Card>
      <View className="flex-row gap-2.5">
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Card key={index} className="h-24 flex-1 justify-between">
            <Skeleton className="h-3 w-full rounded-full" />
            <Skeleton className="h-7 w-9 rounded-lg" />
          </Card>
        ))}
      </View>
      <Card className="h-24 flex-row items-center justify-around">
        {Array.from({ length: SHORTCUT_COUNT }, (_, index) => (
          <Skeleton key={index} className="h-12 w-12 rounded-input" />
        ))}
      </Card>
    </SkeletonGroup>
  );
}
