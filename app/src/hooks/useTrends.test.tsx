import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { DataContext } from './contexts';
import { useTrend, useTrendRanking } from './useTrends';

// react-query's garbage collection timers would otherwise keep Jest running.
jest.useFakeTimers();

/** The response for the 90-day window never arrives. */
function loadWindow({ window }) {
  return window === 30 ? Promise.resolve({ rows: [] }) : new Promise(() => {});
}

const api = {
  getTrendRanking: loadWindow,
  getTrend: (_path, query) => loadWindow(query),
};

function usePosterTrend(window) {
  return useTrend({ posterId: 'id' }, window);
}

test.each([
  ['the ranking', useTrendRanking],
  ["a poster's trend", usePosterTrend],
])(
  '%s has no 30-day figures while the 90-day ones load',
  async (_name, useHook) => {
    const client = new QueryClient();
    const { result, rerender } = renderHook(useHook, {
      initialProps: 30,
      wrapper: ({ children }) => (
        <DataContext value={{ user: { api } }}>
          <QueryClientProvider client={client}>{children}</QueryClientProvider>
        </DataContext>
      ),
    });
    await waitFor(() => expect(result.current.data).toBeDefined());

    rerender(90);

    expect(result.current).toMatchObject({ data: undefined, isLoading: true });
  },
);
