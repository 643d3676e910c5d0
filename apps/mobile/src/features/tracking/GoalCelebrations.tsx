import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Celebration } from './celebration/Celebration';
import type { ScoreChange } from './score-changes';
import { useScoreChanges } from './use-score-changes';

/** Shows each goal in a tracked match over whichever screen is open, one after another. */
export function GoalCelebrations(): ReactElement | null {
  const navigation = useNavigation();
  const [[change], setWaiting] = useState<ScoreChange[]>([]);
  useScoreChanges((changes) => setWaiting((waiting) => [...waiting, ...changes]));
  if (!change) return null;

  const { id, revision } = change.match;
  return (
    <Celebration
      key={`${id} ${revision} ${change.side}`}
      change={change}
      onOpen={() => navigation.navigate('Match', { matchId: id })}
      onDone={() => setWaiting((waiting) => waiting.filter((other) => other !== change))}
    />
  );
}
