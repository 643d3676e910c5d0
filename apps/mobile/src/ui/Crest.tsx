import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useLocale } from '../i18n/languages';
import { getClubInitials } from './club-initials';
import { layout } from './layout';

/** All dark enough for white letters. */
const COLOURS = [
  '#2F7D22',
  '#2B4C9B',
  '#9A4A2B',
  '#1F7A46',
  '#6F6A14',
  '#8E2A8F',
  '#A32638',
  '#14717D',
  '#5B3FA8',
  '#8A5A12',
  '#37556B',
  '#B0356B',
];

function getClubColour(name: string): string | undefined {
  const hash = Array.from(name).reduce(
    (sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973,
    0,
  );
  return COLOURS[hash % COLOURS.length];
}

/** A club's initials on a colour of its own. */
export function Crest({ name, size = 24 }: { name: string; size?: number }): ReactElement {
  const locale = useLocale();
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: getClubColour(name),
  };
  return (
    <View aria-hidden style={[layout.centred, disc]}>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.38 }]}>
        {getClubInitials(name, locale)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ initials: { color: '#FFFFFF', fontWeight: '700' } });
