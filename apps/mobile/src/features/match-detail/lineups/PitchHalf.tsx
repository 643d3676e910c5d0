import type { Side } from '@fmp/contract/primitives';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { usePalette } from '../../../ui/theme';
import { type Player, shirtName } from './formation';

const LINE = 2;

function Markings({ side }: { side: Side }): ReactElement {
  const { primary } = usePalette();
  const chalk = { borderColor: primary, borderWidth: LINE };
  return (
    <View style={[StyleSheet.absoluteFill, styles.markings, side === 'away' && styles.turned]}>
      <View style={[chalk, styles.penaltyArea]}>
        <View style={[chalk, styles.goalArea]} />
      </View>
      <View style={[chalk, styles.centreCircle]} />
      <View style={[styles.halfwayLine, { backgroundColor: primary }]} />
    </View>
  );
}

/** Less than an equal share of the line, so that a long name can take the rest. */
function getMinPlayerWidth(playerCount: number): `${number}%` {
  return `${Math.min(24, 80 / playerCount)}%`;
}

interface Props {
  side: Side;
  club: string;
  lines: Player[][];
}

/** One side's half of the pitch. The home side defends the top, so its left is on the right. */
export function PitchHalf({ side, club, lines }: Props): ReactElement {
  const palette = usePalette();
  const players = lines.flat().map(({ number, name }) => `${number ?? ''} ${name}`.trim());
  return (
    <View
      accessible
      role="img"
      aria-label={`${club}: ${players.join(', ')}`}
      style={[
        styles.half,
        side === 'away' && styles.upwards,
        { backgroundColor: palette.primaryContainer },
      ]}
    >
      <Markings side={side} />
      {lines.map((line) => (
        <View key={line[0]?.grid?.[0]} style={[styles.line, side === 'home' && styles.leftwards]}>
          {line.map(({ name, number }) => (
            <View
              key={`${number} ${name}`}
              style={[styles.player, { minWidth: getMinPlayerWidth(line.length) }]}
            >
              <View style={[layout.centred, styles.shirt, { backgroundColor: palette[side] }]}>
                <Text variant="label" tone="surface" allowFontScaling={false}>
                  {number}
                </Text>
              </View>
              <Text align="center" style={styles.name}>
                {shirtName(name)}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  half: {
    minHeight: 320,
    justifyContent: 'space-between',
    gap: 8,
    paddingVertical: 14,
    overflow: 'hidden',
  },
  upwards: { flexDirection: 'column-reverse' },
  line: { flexDirection: 'row', justifyContent: 'space-evenly' },
  leftwards: { flexDirection: 'row-reverse' },
  player: { flexShrink: 1, alignItems: 'center', gap: 2, paddingHorizontal: 1 },
  shirt: { width: 30, height: 30, borderRadius: 15 },
  name: { alignSelf: 'stretch', fontSize: 11, lineHeight: 14, fontWeight: '500' },
  markings: { alignItems: 'center', opacity: 0.16 },
  turned: { transform: [{ rotate: '180deg' }] },
  penaltyArea: { width: '56%', height: 66, marginTop: -LINE, alignItems: 'center' },
  goalArea: { width: '46%', height: 26, marginTop: -LINE },
  centreCircle: { position: 'absolute', bottom: -44, width: 88, height: 88, borderRadius: 44 },
  halfwayLine: { position: 'absolute', bottom: 0, width: '100%', height: LINE / 2 },
});
