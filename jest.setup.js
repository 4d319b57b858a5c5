// The mocks that these libraries publish for their native modules.
require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// jest-expo's mock of randomUUID returns undefined.
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// As in the app, the font is loaded before the first render. Otherwise each icon sets state later.
beforeAll(() => require('@expo/vector-icons/Ionicons').default.loadFont());

// On real timers, an animation frame of a toast or a sheet would update state outside act().
beforeEach(() => jest.useFakeTimers());
