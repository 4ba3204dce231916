import { StyleSheet } from 'react-native';
import { PALETTES, type Palette } from './palettes';
import { useScheme } from './scheme';

export const usePalette = (): Palette => PALETTES[useScheme()];

/** Makes a stylesheet once for each palette, and returns the hook that picks between them. */
export function themed<T extends StyleSheet.NamedStyles<T>>(make: (palette: Palette) => T): () => T {
  const sheets = { light: StyleSheet.create(make(PALETTES.light)), dark: StyleSheet.create(make(PALETTES.dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
