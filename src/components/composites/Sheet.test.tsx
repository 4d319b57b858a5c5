import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import '@/locales/i18n';

import { MenuSheet } from './MenuSheet';
import { Sheet } from './Sheet';

function TwoSheets({ openTitle }: { openTitle: string }) {
  return ['First', 'Second'].map((title) => (
    <Sheet key={title} title={title} isOpen={title === openTitle} onClose={() => {}} />
  ));
}

function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

it('presents a second sheet only after the first has closed', async () => {
  render(<TwoSheets openTitle="First" />);
  await screen.findByRole('heading', { name: 'First' });

  screen.rerender(<TwoSheets openTitle="Second" />);

  expect(screen.queryByRole('heading', { name: 'Second' })).toBeNull();
  await screen.findByRole('heading', { name: 'Second' });
  expect(screen.queryByRole('heading', { name: 'First' })).toBeNull();
});

it('closes on Android back', async () => {
  const onClose = jest.fn();
  render(<Sheet title="Filters" isOpen onClose={onClose} />);
  await screen.findByRole('heading', { name: 'Filters' });

  pressAndroidBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('stays open on Android back while it is not dismissible', async () => {
  const onClose = jest.fn();
  render(<Sheet title="Filters" isOpen isDismissible={false} onClose={onClose} />);
  await screen.findByRole('heading', { name: 'Filters' });

  pressAndroidBack();

  expect(onClose).not.toHaveBeenCalled();
});

it('closes on the escape gesture of VoiceOver', async () => {
  const onClose = jest.fn();
  render(<Sheet title="Filters" isOpen onClose={onClose} />);

  fireEvent(await screen.findByRole('heading', { name: 'Filters' }), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('keeps its content above the keyboard', async () => {
  jest
    .mocked(useKeyboardState)
    .mockImplementationOnce((select) => select({ isVisible: true, height: 300 }));

  render(<Sheet title="Filters" isOpen onClose={() => {}} />);

  expect(await screen.findByTestId('sheet-bottom-inset')).toHaveStyle({ height: 300 });
});

it('runs a menu item after the menu has left the screen', async () => {
  const share = jest.fn(() => screen.queryByRole('heading', { name: 'Actions' }));
  function Menu() {
    const [isOpen, setIsOpen] = useState(true);
    const items = [{ label: 'Share', icon: 'share-outline', onPress: share }];
    return (
      <MenuSheet title="Actions" items={items} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    );
  }
  render(<Menu />);

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  await waitFor(() => expect(share).toHaveReturnedWith(null));
});
