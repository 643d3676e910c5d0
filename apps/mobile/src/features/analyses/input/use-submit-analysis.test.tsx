import { createAnalysis } from '@fmp/contract/analyses';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { SessionContext } from '../../../api/use-session';
import { useSubmitAnalysis } from './use-submit-analysis';

jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({ navigate() {} }) }));
jest.useFakeTimers();

const INPUTS = { engine: 'stat', matchId: 'm_7' };

async function renderSubmitter() {
  const sendAnalysis = jest.fn().mockResolvedValue({ id: 'a_1' });
  const session = {
    call: async (endpoint) => (endpoint === createAnalysis ? sendAnalysis() : { analyses: [] }),
  };
  const client = new QueryClient();
  const { result } = await renderHook(useSubmitAnalysis, {
    wrapper: ({ children }) => (
      <SessionContext value={session}>
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      </SessionContext>
    ),
  });
  return { result, sendAnalysis };
}

test('sends one request for two submits that precede a render', async () => {
  const { result, sendAnalysis } = await renderSubmitter();
  const onSaved = jest.fn();

  await act(async () => {
    result.current.submit(INPUTS, onSaved);
    result.current.submit(INPUTS, onSaved);
  });

  await waitFor(() => expect(onSaved).toHaveBeenCalled());
  expect(sendAnalysis).toHaveBeenCalledTimes(1);
});

test('sends another request once the previous one has completed', async () => {
  const { result, sendAnalysis } = await renderSubmitter();
  const onSaved = jest.fn();
  await act(async () => result.current.submit(INPUTS, onSaved));
  await waitFor(() => expect(onSaved).toHaveBeenCalledTimes(1));

  await act(async () => result.current.submit(INPUTS, onSaved));

  await waitFor(() => expect(sendAnalysis).toHaveBeenCalledTimes(2));
});
