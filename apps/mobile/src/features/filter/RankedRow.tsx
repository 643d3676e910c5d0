import type { RankedMatch } from '@fmp/contract/filter';
import { isInPlay, type League } from '@fmp/contract/matches';
import { SIDES } from '@fmp/contract/primitives';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { CardRow, type Position } from '../../ui/CardRow';
import { ClubRow } from '../../ui/ClubRow';
import { Text } from '../../ui/Text';
import { useMatchWords } from '../matches/use-match-words';

interface Props extends Position {
  match: RankedMatch;
  league?: League;
}

export const RankedRow = memo(function RankedRow({
  match,
  league,
  ...position
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const words = useMatchWords();
  const chance = format.percent(match.probability);
  const where = league?.sample ? `${league.name} · ${t('sample')}` : league?.name;

  return (
    <CardRow
      {...position}
      spoken={[chance, words.spoken(match), where].join('. ')}
      onPress={() => navigation.navigate('Match', { matchId: match.id })}
      after={
        <Text variant="title" tone="primary">
          {chance}
        </Text>
      }
    >
      {SIDES.map((side) => (
        <ClubRow key={side} name={match[side].name} />
      ))}
      <Text variant="caption">
        <Text variant="label" tone={isInPlay(match) ? 'live' : 'muted'}>
          {words.clock(match)}
          {match.score.now && ` ${format.score(match.score.now)}`}
        </Text>
        {` · ${where}`}
      </Text>
    </CardRow>
  );
});
