import { ScrollView } from 'react-native';

import { useContentStyle } from '../composites/useContentStyle';
import { useRefreshControl } from '../composites/useRefreshControl';
import { ScreenContent, type ScreenContentProps } from './ScreenContent';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

/** A scrolling column of cards. Pulling it refetches `query`. */
export function DetailLayout({
  query,
  isUnavailable,
  skeleton,
  footer,
  children,
  ...frameProps
}: ScreenFrameProps & ScreenContentProps) {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(query?.refetch);
  return (
    <ScreenFrame {...frameProps} {...(!isUnavailable && { query, footer })}>
      <ScrollView
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
      >
        <ScreenContent query={query} isUnavailable={isUnavailable} skeleton={skeleton}>
          {children}
        </ScreenContent>
      </ScrollView>
    </ScreenFrame>
  );
}
