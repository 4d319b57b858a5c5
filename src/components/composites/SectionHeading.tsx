import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '../primitives/Typography';

interface SectionHeadingProps {
  title: string;
  trailing?: ReactNode;
  className?: string;
}

export function SectionHeading({ title, trailing, className = '' }: SectionHeadingProps) {
  return (
    <View
      className={`flex-row flex-wrap content-center items-center justify-between gap-x-3 gap-y-1 ${className}`}
    >
      <Typography role="heading" variant="subtitle" className="shrink">
        {title}
      </Typography>
      {trailing}
    </View>
  );
}
