import { listStars, starLeague } from '@fmp/contract/leagues';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { problemOf } from '../../api/problem';
import { keyOf, useApiMutation, useApiQuery } from '../../api/use-api';
import { useToast } from '../../ui/Toasts';

const NONE: string[] = [];
const STARS = keyOf(listStars);

export function useStarredLeagues(): string[] {
  return useApiQuery(listStars, {}).data?.leagueIds ?? NONE;
}

/** Shows the change at once, and takes it back if it cannot be saved. */
export function useSetStar(): (leagueId: string, starred: boolean) => void {
  const { t } = useTranslation('errors');
  const client = useQueryClient();
  const toast = useToast();

  function show(leagueId: string, starred: boolean): void {
    client.setQueryData(STARS, (stars) => {
      const others = stars?.leagueIds.filter((id) => id !== leagueId) ?? [];
      return { leagueIds: starred ? [...others, leagueId] : others };
    });
  }

  const { mutate } = useApiMutation(starLeague, {
    mutationKey: STARS,
    // One at a time, so that the last of several quick taps is the last to arrive.
    scope: { id: starLeague.path },
    async onMutate({ params, body }) {
      await client.cancelQueries({ queryKey: STARS });
      show(params.id, body.starred);
    },
    onError(error, { params, body }) {
      show(params.id, !body.starred);
      toast(t(problemOf(error)));
    },
    onSettled() {
      const isLast = client.isMutating({ mutationKey: STARS }) === 1;
      if (isLast) void client.invalidateQueries({ queryKey: STARS });
    },
  });
  return (id, starred) => mutate({ params: { id }, body: { starred } });
}
