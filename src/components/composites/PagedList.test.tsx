import { fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList, Text } from 'react-native';

import '@/locales/i18n';

import { OfflineContext } from './OfflineContext';
import { PagedList } from './PagedList';

function renderList(queryState: object, { isOffline = false } = {}) {
  const query = { refetch: jest.fn(), fetchNextPage: jest.fn(), ...queryState };
  render(
    <OfflineContext value={isOffline}>
      <PagedList
        query={query}
        items={query.data ?? []}
        renderItem={({ item }) => <Text>Row {item.id}</Text>}
        empty={<Text>Nothing here</Text>}
      />
    </OfflineContext>,
  );
  return query;
}

const createItems = (length: number) => Array.from({ length }, (_, index) => ({ id: `${index}` }));

it('shows a skeleton until the first page arrives', () => {
  renderList({});

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('explains that nothing is cached while offline', () => {
  renderList({}, { isOffline: true });

  expect(screen.getByText('Not available offline')).toBeOnTheScreen();
});

it('refetches on Retry after a failure', () => {
  const query = renderList({ isError: true });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.refetch).toHaveBeenCalled();
});

it('loads the next page at the end of the list', () => {
  const query = renderList({ data: createItems(3), hasNextPage: true });

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(query.fetchNextPage).toHaveBeenCalled();
});

it('offers to retry a failed next page', () => {
  const query = renderList({ data: createItems(3), isError: true, isFetchNextPageError: true });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.fetchNextPage).toHaveBeenCalled();
});

it('mounts only the first rows of 2,000', () => {
  renderList({ data: createItems(2000) });

  expect(screen.getAllByText(/^Row/)).toHaveLength(10);
});
