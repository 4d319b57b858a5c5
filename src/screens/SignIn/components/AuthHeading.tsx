import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/primitives/Typography';

interface AuthHeadingProps {
  emblem: ReactNode;
  title: string;
  description: ReactNode;
}

export function AuthHeading({ emblem, title, description }: AuthHeadingProps) {
  return (
    <View className="items-start gap-1.5 pb-2.5">
      {emblem}
      <Typography role="heading" variant="heading" className="mt-3.5">
        {title}
      </Typography>
      <Typography color="textMuted" className="max-w-full">
        {description}
      </Typography>
    </View>
  );
}
