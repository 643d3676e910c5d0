import { displayName } from '@fmp/mobile/app.json';
import type { WidgetRow, WidgetSnapshot } from '@fmp/mobile/src/ports/widget';
import { useNow } from '@fmp/mobile/src/ui/use-now';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';
import { openLink } from './links';
import { useWidgetSnapshot } from './widget';

type Colours = WidgetSnapshot['colours']['light'];

function Row({ row, colours }: { row: WidgetRow; colours: Colours }): ReactElement {
  const figure = { color: colours[row.tone] };
  const team = [styles.team, { color: colours.text }];
  return (
    <Pressable
      role="link"
      aria-label={row.spoken}
      onPress={() => openLink(row.url)}
      style={styles.row}
    >
      <Text style={[styles.clock, figure]}>{row.clock}</Text>
      <Text numberOfLines={1} style={[team, styles.home]}>
        {row.home}
      </Text>
      <Text style={[styles.score, figure]}>{row.score}</Text>
      <Text numberOfLines={1} style={team}>
        {row.away}
      </Text>
    </Pressable>
  );
}

function Face(): ReactElement {
  const snapshot = useWidgetSnapshot();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const now = useNow(1000);
  const face = snapshot?.faces.filter(({ from }) => from <= now).at(-1);
  if (!snapshot || !face) {
    return (
      <View style={[styles.widget, styles.blank]}>
        <Text style={[styles.title, styles.name]}>{displayName}</Text>
      </View>
    );
  }

  const colours = snapshot.colours[scheme];
  return (
    <View style={[styles.widget, { backgroundColor: colours.surface }]}>
      <View style={styles.row}>
        <Text style={[styles.title, { color: colours.primary }]}>{face.title}</Text>
        <Text style={[styles.note, { color: colours[face.noteTone] }]}>{face.note}</Text>
      </View>
      {face.rows.map((row) => (
        <Row key={row.url} row={row} colours={colours} />
      ))}
      {face.rows.length === 0 && (
        <Pressable role="link" onPress={() => face.url && openLink(face.url)}>
          <Text style={[styles.message, { color: colours.muted }]}>{face.message}</Text>
        </Pressable>
      )}
    </View>
  );
}

/** Plays a home screen, and draws the stand-in's snapshot as the two real widgets do. */
export function WidgetPreview(): ReactElement {
  return (
    <View role="complementary" aria-label="Widget preview" style={styles.homeScreen}>
      <Face />
    </View>
  );
}

const styles = StyleSheet.create({
  homeScreen: { padding: 20, backgroundColor: '#44546A' },
  widget: { width: 338, minHeight: 158, padding: 14, paddingTop: 8, borderRadius: 22 },
  blank: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#0B6E4F' },
  name: { color: '#FFFFFF' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 28 },
  title: { fontSize: 14, fontWeight: '700' },
  note: { flex: 1, fontSize: 11, textAlign: 'right' },
  clock: { width: 40, fontSize: 11 },
  team: { flex: 1, fontSize: 13 },
  home: { textAlign: 'right' },
  score: { minWidth: 46, fontSize: 13, fontWeight: '700', textAlign: 'center' },
  message: { padding: 24, fontSize: 13, textAlign: 'center' },
});
