import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { SignaturePad } from './SignaturePad';

jest.mock('react-native-webview', () => {
  const { View } = jest.requireActual('react-native');
  class WebView extends View {
    injectJavaScript() {}
  }
  return { WebView };
});

// The library itself runs; the messages are those that its page posts.
function renderPad() {
  const ref = createRef();
  const onStrokeEnd = jest.fn();
  render(
    <SignaturePad
      ref={ref}
      accessibilityLabel="Signature"
      penColor="black"
      backgroundColor="white"
      onStrokeEnd={onStrokeEnd}
    />,
  );
  const postMessage = (data) =>
    fireEvent(screen.getByLabelText('Signature'), 'message', { nativeEvent: { data } });
  return { ref, onStrokeEnd, postMessage };
}

it('reads the drawing as base64', async () => {
  const { ref, postMessage } = renderPad();

  const png = ref.current.readPng();
  postMessage('data:image/png;base64,aGk=');

  expect(await png).toBe('aGk=');
});

it('reads an empty pad as null', async () => {
  const { ref, postMessage } = renderPad();

  const png = ref.current.readPng();
  postMessage('EMPTY');

  expect(await png).toBeNull();
});

it('reports the end of a stroke', () => {
  const { onStrokeEnd, postMessage } = renderPad();

  postMessage('END');

  expect(onStrokeEnd).toHaveBeenCalledTimes(1);
});
