import type { Ref } from 'react';

export interface WebViewProps {
  /** A self-contained page. It reports through `window.ReactNativeWebView.postMessage`. */
  html: string;
  accessibilityLabel: string;
  onMessage: (message: string) => void;
  /** The page failed to load, or the system ended its process. */
  onError: () => void;
}

export interface SignaturePadHandle {
  clear(): void;
  /** Returns the drawing as a base64 PNG, or null if the pad is empty. */
  readPng(): Promise<string | null>;
}

/** The pad fills its parent, which must not scroll. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  accessibilityLabel: string;
  penColor: string;
  backgroundColor: string;
  onStrokeEnd: () => void;
}

/** Mount the picker while the user chooses: it is an inline wheel on iOS, a dialog on Android. */
export interface TimePickerProps {
  /** HH:MM, 24-hour. */
  value: string;
  accessibilityLabel: string;
  onChange: (time: string) => void;
  /** Android's dialog was confirmed or dismissed; unmount the picker. */
  onClose: () => void;
}
