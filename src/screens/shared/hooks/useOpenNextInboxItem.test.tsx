import { act, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/primitives/Button';
import { createPage, NETWORK_FAILURE } from '@/testing/fakeApi';
import { renderScreen } from '@/testing/renderScreen';

import { pressControl } from '../../../testing/interactions';
import {
  createFlowInboxItem,
  createLeaveInboxItem,
  getTimestampDaysAgo,
} from '../../../testing/listFactories';
import { useOpenInboxItem, useOpenNextInboxItem } from './useOpenNextInboxItem';

const olderItem = createFlowInboxItem({ id: 'flow-older' }, getTimestampDaysAgo(5));
const openedItem = createFlowInboxItem({ id: 'flow-opened' }, getTimestampDaysAgo(3));
const newerItem = createLeaveInboxItem({ id: 'leave-newer' }, getTimestampDaysAgo(1));

function Controls() {
  const openItem = useOpenInboxItem();
  const openNextItem = useOpenNextInboxItem();
  return (
    <>
      <Button label="Open" onPress={() => openItem(openedItem, { searchText: 'daniel' })} />
      <Button label="Decide" onPress={() => openNextItem(openedItem.id)} />
    </>
  );
}

async function decideOpenedItem(inboxResponse: object) {
  const view = await renderScreen(Controls, { routes: { 'GET /inbox': inboxResponse } });
  await pressControl('button', 'Open');
  act(() => view.navigationRef.goBack());
  await pressControl('button', 'Decide');
  await waitFor(() => expect(view.getCurrentRoute().name).not.toBe('Tested'));
  return view;
}

it('opens the item after the decided one', async () => {
  const { getCurrentRoute } = await decideOpenedItem(
    createPage([olderItem, openedItem, newerItem]),
  );

  expect(getCurrentRoute().params).toEqual({ requestId: 'leave-newer', fromInbox: true });
});

it('opens the oldest item after the last one', async () => {
  const { getCurrentRoute } = await decideOpenedItem(createPage([olderItem]));

  expect(getCurrentRoute().params).toEqual({ flowId: 'flow-older', fromInbox: true });
});

it('keeps the filters of the list', async () => {
  const { api } = await decideOpenedItem(createPage([newerItem]));

  expect(api.getRequests('GET /inbox')[0].params.searchText).toBe('daniel');
});

it.each([
  ['no item is left', createPage([])],
  ['the inbox cannot be loaded', NETWORK_FAILURE],
])('goes back when %s', async (_, inboxResponse) => {
  const { getCurrentRoute } = await decideOpenedItem(inboxResponse);

  expect(getCurrentRoute().name).toBe('Previous');
});
