import { useEffect, useRef } from 'react';

import type { WebViewProps } from '@/platform/views';

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
</script>`;

export function WebView({ html, accessibilityLabel, onMessage }: WebViewProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function forwardMessage(event: MessageEvent<string>) {
      if (event.source === frame.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title={accessibilityLabel}
      sandbox="allow-scripts"
      srcDoc={BRIDGE_SCRIPT + html}
      style={{ flex: 1, border: 0 }}
    />
  );
}
