import {
  type AnalysisRequest,
  createAnalysis,
  getAnalysis,
  getAnalysisInputs,
} from '@fmp/contract/analyses';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type Problem, problemOf } from '../../../api/problem';
import { keyOf, useApiMutation } from '../../../api/use-api';
import { useSession } from '../../../api/use-session';
import { useRefreshAccount } from '../../account/use-account';
import { pastAnalyses } from '../past-analyses';

type Inputs = Omit<AnalysisRequest, 'idempotencyKey'>;

interface Submitter {
  submit: (inputs: Inputs, onSaved: () => void) => void;
  isPending: boolean;
  problem?: Problem;
}

const mutationKey = keyOf(createAnalysis);

function newKey(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

export function useSubmitAnalysis(): Submitter {
  const navigation = useNavigation();
  const { call } = useSession();
  const client = useQueryClient();
  const refreshAccount = useRefreshAccount();

  const { mutate, isPending, isSuccess, variables, error } = useApiMutation(createAnalysis, {
    mutationKey,
    onSuccess(analysis) {
      client.setQueryData(keyOf(getAnalysis, { params: { id: analysis.id } }), analysis);
      // Fetched now, so that the new analysis can be found again offline.
      void client.prefetchInfiniteQuery(pastAnalyses(call));
      navigation.navigate('AnalysisResult', { analysisId: analysis.id });
    },
    onError(refusal) {
      if (problemOf(refusal) === 'no_credits') navigation.navigate('GetCredits');
      if (problemOf(refusal) === 'inputs_outdated')
        void client.invalidateQueries({ queryKey: keyOf(getAnalysisInputs) });
    },
    onSettled: () => void refreshAccount(),
  });

  return {
    isPending,
    problem: error ? problemOf(error) : undefined,
    submit(inputs, onSaved) {
      // A second tap can arrive before the render in which `isPending` disables the button.
      if (client.isMutating({ mutationKey }) > 0) return;
      // A try whose reply was lost may have been charged, so the same inputs go with the same key.
      const { idempotencyKey: lastKey, ...last } = variables?.body ?? {};
      const isRetry = lastKey && !isSuccess && JSON.stringify(last) === JSON.stringify(inputs);
      mutate(
        { body: { ...inputs, idempotencyKey: isRetry ? lastKey : newKey() } },
        { onSuccess: onSaved },
      );
    },
  };
}
