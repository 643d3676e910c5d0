import type { Match, MatchList } from '@fmp/contract/matches';
import { listTracked, trackMatch, untrackMatch } from '@fmp/contract/tracking';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { problemOf } from '../../api/problem';
import { keyOf } from '../../api/use-api';
import { useSession } from '../../api/use-session';
import { useToast } from '../../ui/Toasts';

const NO_MATCHES: MatchList = { leagues: [], matches: [], staleSince: null };
const queryKey = keyOf(listTracked);
const mutationKey = [trackMatch.path];

interface Change {
  match: Match;
  isTracked: boolean;
}

/** Shows a change at once and undoes it if refused. Changes reach the server in the order made. */
export function useChangeTracked(onLimit?: (refused: Match) => void): (change: Change) => void {
  const { t } = useTranslation('errors');
  const { call } = useSession();
  const client = useQueryClient();
  const toast = useToast();

  function show({ match, isTracked }: Change): void {
    const { data = NO_MATCHES, dataUpdatedAt } = client.getQueryState(queryKey) ?? {};
    const others = data.matches.filter(({ id }) => id !== match.id);
    const matches = isTracked ? [...others, match] : others;
    matches.sort((a, b) => Date.parse(a.kickoffAt) - Date.parse(b.kickoffAt));
    client.setQueryData(queryKey, { ...data, matches }, { updatedAt: dataUpdatedAt || undefined });
  }

  return useMutation({
    mutationKey,
    scope: { id: trackMatch.path },
    mutationFn: ({ match, isTracked }: Change) =>
      call(isTracked ? trackMatch : untrackMatch, { params: { id: match.id } }),
    async onMutate(change) {
      await client.cancelQueries({ queryKey });
      show(change);
    },
    onError(error, { match, isTracked }) {
      show({ match, isTracked: !isTracked });
      const problem = problemOf(error);
      if (problem === 'tracking_limit' && onLimit) onLimit(match);
      else toast(t(problem));
    },
    onSettled() {
      if (client.isMutating({ mutationKey }) === 1) void client.invalidateQueries({ queryKey });
    },
  }).mutate;
}
