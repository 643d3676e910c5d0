import { isInPlay, isSoon, type Match } from '@fmp/contract/matches';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Crest } from '../../ui/Crest';
import { Text } from '../../ui/Text';
import { useNow } from '../../ui/use-now';
import { useMatchWords } from '../matches/use-match-words';

/** Three columns share the width, so their text can grow only so far. */
const MAX_SCALE = 1.3;

function Club({ name }: { name: string }): ReactElement {
  return (
    <View style={styles.club}>
      <Crest name={name} size={52} />
      <Text variant="strong" align="center" maxFontSizeMultiplier={MAX_SCALE} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

/** What stands under the score: how it came about, or else when the match starts. */
function useNotes(match: Match, length: 'short' | 'long'): string[] {
  const { t } = useTranslation(['detail', 'matches']);
  const format = useFormat();
  const now = useNow();
  const { ht, ft, et, shootOut } = match.score;
  const minutes = Math.ceil((Date.parse(match.kickoffAt) - now) / 60_000);
  return [
    shootOut && t('head.shootOut', { score: format.score(shootOut) }),
    ft && (et || isInPlay(match)) && t('head.ninety', { score: format.score(ft) }),
    ht && match.status !== 'ht' && `${t(`matches:${length}.ht`)} ${format.score(ht)}`,
    isSoon(match, now) && t('head.startsIn', { minutes }),
    !isInPlay(match) && format.date(match.kickoffAt),
  ].filter((note) => typeof note === 'string');
}

export function MatchHead({ match, isSample }: { match: Match; isSample?: boolean }): ReactElement {
  const { t } = useTranslation();
  const words = useMatchWords();
  const sample = isSample ? [t('sample')] : [];
  const notes = [...useNotes(match, 'short'), ...sample];
  const spoken = [words.spoken(match), ...useNotes(match, 'long'), ...sample].join(', ');
  const isScheduled = match.status === 'scheduled';
  const status = match.status === 'live' ? `● ${words.clock(match)}` : words.status(match);

  return (
    <View accessible role="heading" aria-label={spoken} style={styles.head}>
      <Club name={match.home.name} />
      <View style={styles.middle}>
        <Text variant="display" maxFontSizeMultiplier={1} style={styles.score}>
          {match.score.now?.join('\u2009–\u2009') ?? (isScheduled ? words.clock(match) : '–')}
        </Text>
        {(!isScheduled || match.timeUnknown) && (
          <Text
            variant="label"
            tone={isInPlay(match) ? 'live' : 'text'}
            align="center"
            maxFontSizeMultiplier={MAX_SCALE}
          >
            {status}
          </Text>
        )}
        {notes.map((note) => (
          <Text key={note} variant="caption" align="center" maxFontSizeMultiplier={MAX_SCALE}>
            {note}
          </Text>
        ))}
      </View>
      <Club name={match.away.name} />
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', gap: 4 },
  club: { flex: 1, alignItems: 'center', gap: 6 },
  name: { alignSelf: 'stretch' },
  middle: { maxWidth: '38%', alignItems: 'center' },
  score: { paddingTop: 2 },
});
