import { View } from 'react-native';

import { Card } from '../primitives/Card';
import { Divider } from '../primitives/Divider';
import { Skeleton, SkeletonGroup } from '../primitives/Skeleton';

interface CardSkeletonsProps {
  count?: number;
  /** False for a list of one-line cards. */
  hasFooter?: boolean;
}

export function CardSkeletons({ count = 4, hasFooter = true }: CardSkeletonsProps) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-10 w-10 rounded-tile" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-2/5 rounded-full" />
              <Skeleton className="h-3 w-3/5 rounded-full" />
            </View>
            <Skeleton className="h-5 w-14 rounded-full" />
          </View>
          {hasFooter && (
            <>
              <Divider />
              <View className="flex-row items-center gap-2">
                <Skeleton className="h-6 w-6 rounded-full" />
                <Skeleton className="h-3 w-1/3 rounded-full" />
              </View>
            </>
          )}
        </Card>
      ))}
    </SkeletonGroup>
  );
}
