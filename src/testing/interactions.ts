import { fireEvent, screen } from '@testing-library/react-native';

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function typeSearchText(text: string) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}
