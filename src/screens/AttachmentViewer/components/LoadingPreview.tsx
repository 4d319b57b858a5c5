import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/primitives/Skeleton';

/** The outline of a page, laid over the preview until that has content. */
export function LoadingPreview() {
  return (
    <View className="absolute inset-0 overflow-hidden px-3 pt-1">
      <SkeletonGroup>
        <View className="aspect-[5/7] gap-3 rounded-md bg-card p-8">
          <Skeleton className="mb-3 h-6 w-1/2 rounded-full" />
          <Skeleton className="h-3 rounded-full" />
          <Skeleton className="h-3 rounded-full" />
          <Skeleton className="h-3 w-2/3 rounded-full" />
          <Skeleton className="mt-3 flex-1 rounded-tile" />
        </View>
      </SkeletonGroup>
    </View>
  );
}
