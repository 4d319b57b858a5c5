import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentStyle } from '@/components/composites/useContentStyle';

/** A page for content that is shown outside the navigator. */
export function FullScreenMessage({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  return (
    <ScrollView
      className="flex-1 bg-background"
      contentContainerStyle={[contentStyle, { paddingTop: insets.top }]}
    >
      {children}
    </ScrollView>
  );
}
