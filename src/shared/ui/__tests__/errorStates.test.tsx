import { FlashList } from '@shopify/flash-list';
import { QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { ApiError } from '~/shared/api';
import { ErrorState, List, ScrollContent, Text } from '..';
import { dispatchEvent, pressButton, renderScreen } from './renderScreen';

const networkError = new ApiError('network', 'Request received no response');

test('ErrorState shows a connection error as being offline', async () => {
  await renderScreen(() => <ErrorState error={networkError} />);

  expect(screen.getByRole('heading')).toHaveTextContent('No connection');
});

test('a failed pull to refresh shows a toast', async () => {
  await renderScreen(() => <ScrollContent onRefresh={() => Promise.reject(networkError)} />);

  await dispatchEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(screen.getByRole('status')).toHaveTextContent(/Can’t reach the server/);
});

test('List retries a page that failed to load', async () => {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce('First')
    .mockRejectedValueOnce(networkError)
    .mockResolvedValue('Second');
  const getNextPageParam = (page) => (page === 'First' ? 1 : null);
  await renderScreen(function Page() {
    const query = useInfiniteQuery(
      { queryKey: ['rows'], queryFn, initialPageParam: 0, getNextPageParam },
      queryClient
    );
    return (
      <List
        data={query.data?.pages}
        paging={query}
        renderItem={({ item }) => <Text>{item}</Text>}
      />
    );
  });
  await screen.findByText('First');
  await dispatchEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
  await screen.findByRole('alert');

  await pressButton('Retry');

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('RouteErrorBoundary reports a render error and recovers on Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('Render failed');
  let isFailing = true;
  const { device } = await renderScreen(() => {
    if (isFailing) throw error;
    return <Text>Recovered</Text>;
  });
  consoleError.mockRestore();
  isFailing = false;

  await pressButton('Retry');

  expect(device.crashReports.reportError).toHaveBeenCalledWith(error);
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
