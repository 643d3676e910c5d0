import { MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';

const LIGHT = {
  background: '#F3F5F4',
  surface: '#FFFFFF',
  hairline: '#DFE5E2',
  text: '#121A17',
  muted: '#56635D',
  primary: '#0B6E4F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D5EFE3',
  home: '#1B62D1',
  draw: '#8B9791',
  away: '#A63D94',
  win: '#17753A',
  drawn: '#A85400',
  loss: '#C22B2B',
  live: '#C22B2B',
  paid: '#7A5600',
  paidContainer: '#FFF0C7',
};

export type Palette = typeof LIGHT;
export type Tone = keyof Palette;

const DARK: Palette = {
  background: '#0D1311',
  surface: '#18211D',
  hairline: '#2A3631',
  text: '#EAF0ED',
  muted: '#9DABA4',
  primary: '#5AD6A3',
  onPrimary: '#04281B',
  primaryContainer: '#17402F',
  home: '#79AEFF',
  draw: '#75837C',
  away: '#E994D9',
  win: '#63D68B',
  drawn: '#FFB15C',
  loss: '#FF8A85',
  live: '#FF8A85',
  paid: '#F5CE6B',
  paidContainer: '#3A2F10',
};

export const GUTTER = 16;
export const GAP = 12;
export const RADIUS = 16;
export const SMALL_RADIUS = 12;
export const TOUCH = 44;
export const COLUMN_WIDTH = 560;

type Theme = MD3Theme & { colors: Palette };

/** Sets every one of Paper's roles, so that none of its default lilac can show. */
function paperTheme(base: MD3Theme, palette: Palette, inverse: Palette): Theme {
  const { surface, text, muted, primary, onPrimary, primaryContainer } = palette;
  return {
    ...base,
    colors: {
      ...palette,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      tertiary: palette.paid,
      onTertiary: surface,
      tertiaryContainer: palette.paidContainer,
      onTertiaryContainer: palette.paid,
      error: palette.loss,
      onError: surface,
      errorContainer: surface,
      onErrorContainer: palette.loss,
      onBackground: text,
      onSurface: text,
      surfaceVariant: palette.hairline,
      onSurfaceVariant: muted,
      surfaceDisabled: palette.hairline,
      onSurfaceDisabled: muted,
      outline: palette.draw,
      outlineVariant: palette.hairline,
      inverseSurface: inverse.surface,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.primary,
      shadow: '#000000',
      scrim: '#000000',
      backdrop: '#00000099',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = paperTheme(MD3LightTheme, LIGHT, DARK);
export const darkTheme = paperTheme(MD3DarkTheme, DARK, LIGHT);

export function usePalette(): Palette {
  return useTheme<Theme>().colors;
}
