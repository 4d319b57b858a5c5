import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ListLayoutProps extends ScreenFrameProps {
  /** Search and filters, which stay in place while the list scrolls. */
  controls?: ReactNode;
}

/** A screen whose `children` is a PagedList. */
export function ListLayout({ controls, children, ...frameProps }: ListLayoutProps) {
  return (
    <ScreenFrame {...frameProps}>
      {controls ? <View className="gap-2 px-gutter pb-2">{controls}</View> : null}
      {children}
    </ScreenFrame>
  );
}
