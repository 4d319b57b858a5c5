import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async () => 'stored-token'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

it('stores an item that is readable in the background and excluded from backups', async () => {
  await secureStorage.setItem('token', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('returns the stored item', async () => {
  expect(await secureStorage.getItem('token')).toBe('stored-token');
});

it('deletes an item', async () => {
  await secureStorage.removeItem('token');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('token', expect.anything());
});
