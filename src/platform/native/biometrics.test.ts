import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it.each([
  ['no lock', SecurityLevel.NONE, false],
  ['only a passcode', SecurityLevel.SECRET, true],
])('reports the availability on a device with %s', async (_name, level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await biometrics.isAvailable()).toBe(expected);
});

it('returns false when the user cancels the prompt', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await biometrics.authenticate('Unlock')).toBe(false);
});
