import type { Note } from '@fmp/contract/insights';
import type { Team } from '@fmp/contract/matches';
import type { Side } from '@fmp/contract/primitives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Card } from '../../ui/Card';
import { Crest } from '../../ui/Crest';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GAP, GUTTER, usePalette } from '../../ui/theme';
import { sentenceOf } from './sentence';

const BADGE_SIZE = 28;

function isAboutBoth(note: Note): boolean {
  return note.kind === 'lastMeeting' || (note.kind !== 'timing' && note.scope === 'meetings');
}

interface Props {
  title: string;
  aside?: string;
  notes: Note[];
  clubs: Record<Side, Team>;
  isColoured: boolean;
}

export function NoteCard({ notes, clubs, isColoured, ...card }: Props): ReactElement | null {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const borderColor = usePalette().hairline;
  if (notes.length === 0) return null;

  return (
    <Card flush {...card}>
      <View role="list">
        {notes.map((note, index) => (
          <View key={index} role="listitem" style={[layout.row, styles.note, { borderColor }]}>
            {isAboutBoth(note) ? (
              <Icon name="sword-cross" size={BADGE_SIZE} tone="muted" />
            ) : (
              <Crest name={clubs[note.side].name} size={BADGE_SIZE} />
            )}
            <Text style={layout.fill}>
              {sentenceOf(note, clubs, t, format).map(({ text, tone }, place) =>
                isColoured && tone ? (
                  <Text key={place} variant="strong" tone={tone}>
                    {text}
                  </Text>
                ) : (
                  text
                ),
              )}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { gap: GAP, paddingHorizontal: GUTTER, paddingVertical: GAP, borderTopWidth: 1 },
});
