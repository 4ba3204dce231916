import { useWindowDimensions, type TextStyle } from 'react-native';
import { FONT, type Weight } from './scales';

export const typeface = (size: number, weight: Weight): TextStyle => ({
  fontFamily: FONT[weight],
  fontSize: size,
  lineHeight: Math.round(size * 1.33),
});

/** How much the user has enlarged text. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
