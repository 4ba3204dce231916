import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as PAPER_BASE, type MD3Theme } from 'react-native-paper';
import { PALETTES, type Scheme } from './palettes';
import { FONT } from './scales';

// Importing Paper's dark theme would bundle all of Paper, so both schemes start from its default.
function paperTheme(scheme: Scheme): MD3Theme {
  const palette = PALETTES[scheme];
  return {
    ...PAPER_BASE,
    dark: scheme === 'dark',
    fonts: configureFonts({ config: { fontFamily: FONT.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...PAPER_BASE.colors,
      primary: palette.accentText,
      onPrimary: palette.page,
      primaryContainer: palette.wash,
      secondaryContainer: palette.wash,
      background: palette.page,
      surface: palette.card,
      surfaceVariant: palette.line,
      onSurface: palette.text,
      onSurfaceVariant: palette.quiet,
      outline: palette.line,
      outlineVariant: palette.line,
      error: palette.alert,
      inverseSurface: palette.text,
      inverseOnSurface: palette.page,
    },
  };
}

function navigationTheme(scheme: Scheme): Theme {
  const { accentText, page, card, text, line, alert } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary: accentText, background: page, card, text, border: line, notification: alert },
  };
}

export const PAPER_THEMES = { light: paperTheme('light'), dark: paperTheme('dark') };
export const NAVIGATION_THEMES = { light: navigationTheme('light'), dark: navigationTheme('dark') };
