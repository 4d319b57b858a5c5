import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const VERTICAL_PADDING = 12;

interface PinnedFooterProps {
  onLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

/** Holds a screen's main action above the home indicator and the keyboard. */
export function PinnedFooter({ onLayout, children }: PinnedFooterProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        onLayout={onLayout}
        className="gap-2 border-t border-divider bg-card px-gutter"
        style={{ paddingTop: VERTICAL_PADDING, paddingBottom: insets.bottom + VERTICAL_PADDING }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
