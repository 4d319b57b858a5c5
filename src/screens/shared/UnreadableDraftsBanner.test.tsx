import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';

import { unloadDrafts } from '@/testing/drafts';
import { createProfile } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { UnreadableDraftsBanner } from './UnreadableDraftsBanner';

const ENTRY_KEY = `drafts/${createProfile().id}/draft-1`;

beforeEach(async () => {
  unloadDrafts();
  await AsyncStorage.setItem(ENTRY_KEY, '{');
  await renderScreen(<UnreadableDraftsBanner />);
});

it('says that a draft was damaged', () => {
  expect(screen.getByText(/A draft on this phone was damaged/)).toBeOnTheScreen();
});

it('deletes the corrupt entry when dismissed', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(await AsyncStorage.getItem(ENTRY_KEY)).toBeNull();
});
