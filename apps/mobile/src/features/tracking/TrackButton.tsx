import type { Match } from '@fmp/contract/matches';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/Tap';
import { MatchAction } from '../match-detail/MatchAction';
import { LimitPrompt } from './LimitPrompt';
import { useChangeTracked } from './use-change-tracked';
import { useIsTracked } from './use-tracked';

export function TrackButton({
  match,
  showsLabel,
}: {
  match: Match;
  showsLabel?: boolean;
}): ReactElement {
  const { t } = useTranslation('tracking');
  const isTracked = useIsTracked(match.id);
  const [refused, setRefused] = useState<Match | null>(null);
  const change = useChangeTracked(setRefused);
  const action = isTracked ? 'untrack' : 'track';
  const icon = isTracked ? 'bookmark' : 'bookmark-outline';
  const toggle = (): void => change({ match, isTracked: !isTracked });

  function replace(dropped: Match[], wanted: Match): void {
    setRefused(null);
    for (const old of dropped) change({ match: old, isTracked: false });
    change({ match: wanted, isTracked: true });
  }

  return (
    <>
      {showsLabel ? (
        <MatchAction icon={icon} label={t(`${action}.short`)} isOn={isTracked} onPress={toggle} />
      ) : (
        <IconButton
          icon={icon}
          label={t(`${action}.long`, { home: match.home.name, away: match.away.name })}
          tone={isTracked ? 'primary' : 'muted'}
          onPress={toggle}
        />
      )}
      {refused && (
        <LimitPrompt
          onDrop={(dropped) => replace(dropped, refused)}
          onClose={() => setRefused(null)}
        />
      )}
    </>
  );
}
