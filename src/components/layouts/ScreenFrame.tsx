import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PagedQueryState } from '../composites/queryState';
import { FreshnessBanner } from './FreshnessBanner';
import { PinnedFooter } from './PinnedFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** Replaces the standard header. Pass null for none. */
  header?: ReactNode;
  /** The screen's main query. */
  query?: PagedQueryState;
  footer?: ReactNode;
  onFooterLayout?: ViewProps['onLayout'];
  children?: ReactNode;
}

/** The base of every layout: safe area, header, offline banner and pinned footer. */
export function ScreenFrame({
  header,
  query,
  footer,
  onFooterLayout,
  children,
  ...headerProps
}: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {header === undefined ? <ScreenHeader {...headerProps} /> : header}
      <FreshnessBanner query={query} />
      <View className="flex-1">{children}</View>
      {footer ? <PinnedFooter onLayout={onFooterLayout}>{footer}</PinnedFooter> : null}
    </View>
  );
}
