import { useState, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useContentStyle } from '../composites/useContentStyle';
import { ScreenContent, type ScreenContentProps } from './ScreenContent';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

// Leaves the focused field's error message visible below it.
const FIELD_CLEARANCE = 32;

type FormLayoutProps = ScreenFrameProps &
  ScreenContentProps & {
    scrollRef?: Ref<KeyboardAwareScrollViewRef>;
    /** The view that holds `children`. Measure a field against it to get its scroll offset. */
    contentRef?: Ref<View>;
  };

/** A scrolling column of fields that keeps the focused one above the footer and the keyboard. */
export function FormLayout({
  query,
  isUnavailable,
  skeleton,
  footer,
  scrollRef,
  contentRef,
  children,
  ...frameProps
}: FormLayoutProps) {
  const contentStyle = useContentStyle();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame
      {...frameProps}
      {...(!isUnavailable && { query, footer })}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        contentContainerStyle={{ flexGrow: 1 }}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={contentStyle}>
          <ScreenContent query={query} isUnavailable={isUnavailable} skeleton={skeleton}>
            {children}
          </ScreenContent>
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
