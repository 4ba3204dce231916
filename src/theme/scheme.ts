import { useColorScheme } from 'react-native';
import type { Scheme } from './palettes';

export const useScheme = (): Scheme => (useColorScheme() === 'dark' ? 'dark' : 'light');
