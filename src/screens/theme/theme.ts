import type { TextStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { DARK, LIGHT, NIGHT, type Palette } from './palette.ts';

export const SPACE = { xs: 4, s: 8, m: 16, l: 24, xl: 32 };
export const CORNER_DP = 8;
export const TARGET_DP = 48;
/** Keeps lines readable on a tablet and in landscape. */
export const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export const FONT = {
  regular: 'Overpass_400Regular',
  semiBold: 'Overpass_600SemiBold',
  extraBold: 'Overpass_800ExtraBold',
};

/** Overpass sits high in its line, so it is lowered to centre on the icons beside it. */
const lettering = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
  top: Math.round(fontSize / 12),
});

export const TYPE = {
  distance: lettering(FONT.extraBold, 72, 84),
  display: lettering(FONT.extraBold, 32, 40),
  title: lettering(FONT.extraBold, 24, 30),
  label: lettering(FONT.semiBold, 17, 23),
  body: lettering(FONT.regular, 16, 23),
  detail: lettering(FONT.regular, 14, 20),
};

interface Theme extends MD3Theme {
  palette: Palette;
}

const fonts = configureFonts({ config: { fontFamily: FONT.regular, fontWeight: '400', letterSpacing: 0 } });

const createTheme = (base: MD3Theme, palette: Palette): Theme => ({
  ...base,
  palette,
  fonts,
  colors: {
    ...base.colors,
    primary: palette.link,
    onPrimary: palette.onLink,
    background: palette.ground,
    surface: palette.surface,
    onSurface: palette.text,
    onSurfaceVariant: palette.secondary,
    inverseSurface: palette.text,
    inverseOnSurface: palette.ground,
    outline: palette.secondary,
    outlineVariant: palette.hairline,
    error: palette.danger,
    backdrop: 'rgba(0, 0, 0, 0.6)',
    elevation: { ...base.colors.elevation, level3: palette.surface },
  },
});

export const THEMES = {
  light: createTheme(MD3LightTheme, LIGHT),
  dark: createTheme(MD3DarkTheme, DARK),
  night: createTheme(MD3DarkTheme, NIGHT),
};

export const usePalette = (): Palette => useTheme<Theme>().palette;
