import { listMatches, type Match, type MatchList } from '@fmp/contract/matches';
import { listTracked } from '@fmp/contract/tracking';
import { focusManager, matchQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { keyOf } from '../../api/use-api';
import { type ScoreChange, scoreChanges } from './score-changes';
import { useTracked } from './use-tracked';

/** Reports changes between two polls of one visit: what happened while the user was away is no news. */
export function useScoreChanges(listener: (changes: ScoreChange[]) => void): void {
  const client = useQueryClient();
  const report = useEffectEvent(listener);
  useTracked();

  useEffect(() => {
    let lastPolled: Match[] = [];
    const stopFocus = focusManager.subscribe(() => {
      lastPolled = [];
    });
    const stopCache = client.getQueryCache().subscribe((event) => {
      const isReply =
        event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
      if (!isReply || !matchQuery({ queryKey: keyOf(listTracked) }, event.query)) return;
      const { matches } = event.query.state.data as MatchList;
      const changes = scoreChanges(lastPolled, matches);
      lastPolled = matches;
      if (changes.length === 0) return;
      report(changes);
      // Or the list behind a celebration would still show the old score.
      void client.invalidateQueries({ queryKey: keyOf(listMatches) }, { cancelRefetch: false });
    });
    return () => {
      stopFocus();
      stopCache();
    };
  }, [client]);
}
