import { act, fireEvent, screen } from '@testing-library/react-native';

/** The asynchronous act() also covers what follows an immediate response, such as a toast. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function typeSearchText(text: string) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}
