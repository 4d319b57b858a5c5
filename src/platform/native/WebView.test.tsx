import { fireEvent, render, screen } from '@testing-library/react-native';

import { WebView } from './WebView';

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

function renderWebView() {
  const props = { onMessage: jest.fn(), onError: jest.fn() };
  render(<WebView html="<p>Page</p>" accessibilityLabel="Preview" {...props} />);
  return { ...props, view: screen.getByLabelText('Preview') };
}

it("passes on the page's message", () => {
  const { view, onMessage } = renderWebView();

  fireEvent(view, 'message', { nativeEvent: { data: 'ready' } });

  expect(onMessage).toHaveBeenCalledWith('ready');
});

it.each([
  ['about:blank', true],
  ['https://example.test', false],
])('decides navigation to %s as %s', (url, expected) => {
  const { view } = renderWebView();

  expect(view.props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])('reports %s as an error', (event) => {
  const { view, onError } = renderWebView();

  fireEvent(view, event);

  expect(onError).toHaveBeenCalledTimes(1);
});
