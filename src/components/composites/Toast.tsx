import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import tokens from '@/theme/tokens.json';

import { Icon } from '../primitives/Icon';
import { Typography } from '../primitives/Typography';

const TOAST_ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
} as const;

type ToastKind = keyof typeof TOAST_ICONS;

// A toast covers the header's title, between Back and the header's action, and not the content.
const TOP_OFFSET = 6;
const SLIDE_ANIMATION = { type: 'timing', duration: 200 } as const;

export function showToast(message: string, kind: ToastKind = 'success'): void {
  Toast.show({ type: 'message', text1: message, props: { kind } });
  AccessibilityInfo.announceForAccessibility(message);
}

function renderToast({ text1, isVisible, props }: ToastConfigParams<{ kind: ToastKind }>) {
  return (
    <View
      aria-hidden={!isVisible}
      className="mx-16 flex-row items-center gap-2 rounded-card bg-selected px-3.5 py-3"
      style={{ boxShadow: tokens.shadows.floating }}
    >
      <Icon name={TOAST_ICONS[props.kind]} color="onSelected" />
      <Typography variant="detail" weight="bold" color="onSelected" className="shrink">
        {text1}
      </Typography>
    </View>
  );
}

/** Displays the messages of `showToast`. Mount it once, after the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      animationConfig={SLIDE_ANIMATION}
      config={{ message: renderToast }}
      topOffset={insets.top + TOP_OFFSET}
    />
  );
}
