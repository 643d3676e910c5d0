import { getAccount } from '@fmp/contract/account';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { keyOf } from '../../api/use-api';
import { SessionContext } from '../../api/use-session';
import { useRanking } from './use-ranking';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

const today = { resetsAt: '2027-01-10T00:00Z' };

async function rankingFor(firstAccount) {
  const server = { account: firstAccount, readings: 0 };
  const session = {
    call: async (endpoint) =>
      endpoint === getAccount
        ? { ...server.account, today }
        : { leagues: [], matches: [], reading: ++server.readings },
  };
  const client = new QueryClient({
    defaultOptions: { queries: { gcTime: Number.POSITIVE_INFINITY } },
  });
  const { result } = await renderHook(
    () => useRanking({ market: 'result', line: null, outcome: 'home' })?.data,
    {
      wrapper: ({ children }) => (
        <SessionContext value={session}>
          <QueryClientProvider client={client}>{children}</QueryClientProvider>
        </SessionContext>
      ),
    },
  );
  function become(account) {
    server.account = account;
    return act(() => client.invalidateQueries({ queryKey: keyOf(getAccount) }));
  }
  return { result, server, become };
}

test('the ranking is read again when VIP renews, and is hidden when it ends', async () => {
  const { result, server, become } = await rankingFor({
    plan: 'vip',
    planEndsAt: '2027-02-01T00:00Z',
  });
  await waitFor(() => expect(result.current).toMatchObject({ reading: 1 }));

  await become({ plan: 'vip', planEndsAt: '2027-03-01T00:00Z' });
  await waitFor(() => expect(result.current).toMatchObject({ reading: 2 }));

  await become({ plan: 'premium', planEndsAt: '2027-04-01T00:00Z' });
  await waitFor(() => expect(result.current).toBeUndefined());
  expect(server.readings).toBe(2);
});
