import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps } from '../views';

const DATA_URL_PREFIX = 'data:image/png;base64,';

// Removes the library's own frame and buttons.
const PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ ref, ...props }: SignaturePadProps) {
  const canvas = useRef<SignatureViewRef>(null);
  // The library answers `readSignature` through `onOK` or `onEmpty`.
  const resolveRead = useRef<(base64: string | null) => void>(null);

  useImperativeHandle(ref, () => ({
    clear: () => canvas.current?.clearSignature(),
    readPng: () =>
      new Promise((resolve) => {
        resolveRead.current = resolve;
        canvas.current?.readSignature();
      }),
  }));

  return (
    <SignatureCanvas
      ref={canvas}
      imageType="image/png"
      trimWhitespace
      penColor={props.penColor}
      backgroundColor={props.backgroundColor}
      webStyle={PAGE_STYLE}
      webviewProps={{ accessibilityLabel: props.accessibilityLabel }}
      onEnd={props.onStrokeEnd}
      onOK={(dataUrl) => resolveRead.current?.(dataUrl.slice(DATA_URL_PREFIX.length))}
      onEmpty={() => resolveRead.current?.(null)}
    />
  );
}
