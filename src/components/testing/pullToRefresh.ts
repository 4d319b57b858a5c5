import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

/** Fires the screen's pull to refresh. It is a native gesture, so it has no role to query. */
export async function pullToRefresh() {
  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
}
