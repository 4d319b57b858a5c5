import { useImperativeHandle, useRef } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import type { SignaturePadProps, TimePickerProps, WebViewProps } from '../views';

export const SIGNATURE_BASE64 = 'c2lnbmF0dXJl';

/** Tests read the `html` prop and fire the `message` and `error` events. */
export function FakeWebView(props: WebViewProps) {
  return <View accessible {...props} />;
}

/** A press draws one stroke. */
export function FakeSignaturePad({ ref, accessibilityLabel, onStrokeEnd }: SignaturePadProps) {
  const hasStroke = useRef(false);
  useImperativeHandle(ref, () => ({
    clear: () => {
      hasStroke.current = false;
    },
    readPng: async () => (hasStroke.current ? SIGNATURE_BASE64 : null),
  }));

  const drawStroke = () => {
    hasStroke.current = true;
    onStrokeEnd();
  };
  return <Pressable accessibilityLabel={accessibilityLabel} onPress={drawStroke} />;
}

/** `changeText` picks a time. */
export function FakeTimePicker({ value, accessibilityLabel, onChange }: TimePickerProps) {
  return (
    <TextInput accessibilityLabel={accessibilityLabel} value={value} onChangeText={onChange} />
  );
}
