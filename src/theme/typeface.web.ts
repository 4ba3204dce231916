import type { TextStyle } from 'react-native';
import { FONT, type Weight } from './scales';

const DEFAULT_REM_PX = 16;

/** In rem, so that text follows the browser's font size as it follows the phone's. */
export const typeface = (size: number, weight: Weight): TextStyle =>
  ({
    fontFamily: `${FONT[weight]}, system-ui, sans-serif`,
    fontSize: `${size / DEFAULT_REM_PX}rem`,
    lineHeight: '1.33',
  }) as unknown as TextStyle;

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_REM_PX;

export const useTextScale = (): number => scale;
