import { WebView as LibraryWebView } from 'react-native-webview';

import type { WebViewProps } from '../views';

const PAGE_URL = 'about:blank';

export function WebView({ html, accessibilityLabel, onMessage, onError }: WebViewProps) {
  return (
    <LibraryWebView
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      // The library opens a URL outside this list in the browser, so navigation is refused below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
