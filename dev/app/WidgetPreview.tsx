import { displayName } from '@fmp/mobile/app.json';
import type { WidgetPalette, WidgetRow } from '@fmp/mobile/src/ports/widget';
import { useNow } from '@fmp/mobile/src/ui/use-now';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';
import { openLink } from './links';
import { useWidgetSnapshot } from './widget';

function Row({ row, palette }: { row: WidgetRow; palette: WidgetPalette }): ReactElement {
  const scoreStyle = { color: palette[row.scoreColor] };
  const teamStyle = [styles.team, { color: palette.text }];
  return (
    <Pressable
      role="link"
      aria-label={row.accessibilityLabel}
      onPress={() => openLink(row.url)}
      style={styles.row}
    >
      <Text style={[styles.clock, scoreStyle]}>{row.clock}</Text>
      <Text numberOfLines={1} style={[teamStyle, styles.home]}>
        {row.home}
      </Text>
      <Text style={[styles.score, scoreStyle]}>{row.score}</Text>
      <Text numberOfLines={1} style={teamStyle}>
        {row.away}
      </Text>
    </Pressable>
  );
}

function CurrentEntry(): ReactElement {
  const snapshot = useWidgetSnapshot();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const now = useNow(1000);
  const entry = snapshot?.timeline.filter(({ startsAt }) => startsAt <= now).at(-1);
  if (!snapshot || !entry) {
    return (
      <View style={[styles.widget, styles.placeholder]}>
        <Text style={[styles.title, styles.name]}>{displayName}</Text>
      </View>
    );
  }

  const palette = snapshot.palettes[scheme];
  return (
    <View style={[styles.widget, { backgroundColor: palette.surface }]}>
      <View style={styles.row}>
        <Text style={[styles.title, { color: palette.primary }]}>{entry.title}</Text>
        <Text style={[styles.caption, { color: palette[entry.captionColor] }]}>
          {entry.caption}
        </Text>
      </View>
      {entry.rows.map((row) => (
        <Row key={row.url} row={row} palette={palette} />
      ))}
      {entry.rows.length === 0 && (
        <Pressable role="link" onPress={() => entry.url && openLink(entry.url)}>
          <Text style={[styles.message, { color: palette.muted }]}>{entry.emptyMessage}</Text>
        </Pressable>
      )}
    </View>
  );
}

/** Renders the stand-in's snapshot with the layout of the Android and iOS widgets. */
export function WidgetPreview(): ReactElement {
  return (
    <View role="complementary" aria-label="Widget preview" style={styles.homeScreen}>
      <CurrentEntry />
    </View>
  );
}

const styles = StyleSheet.create({
  homeScreen: { padding: 20, backgroundColor: '#44546A' },
  widget: { width: 338, minHeight: 158, padding: 14, paddingTop: 8, borderRadius: 22 },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#0B6E4F' },
  name: { color: '#FFFFFF' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 28 },
  title: { fontSize: 14, fontWeight: '700' },
  caption: { flex: 1, fontSize: 11, textAlign: 'right' },
  clock: { width: 40, fontSize: 11 },
  team: { flex: 1, fontSize: 13 },
  home: { textAlign: 'right' },
  score: { minWidth: 46, fontSize: 13, fontWeight: '700', textAlign: 'center' },
  message: { padding: 24, fontSize: 13, textAlign: 'center' },
});
