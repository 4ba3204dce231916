import { create } from 'zustand';
import type { Scheme } from './palettes';

// Chromium drops a media query's change event if the query is read first, which `useColorScheme` does on every render.
// That left pages half light and half dark, so this query is read once.
const dark = matchMedia('(prefers-color-scheme: dark)');
const schemeOf = ({ matches }: { matches: boolean }): Scheme => (matches ? 'dark' : 'light');

export const useScheme = create<Scheme>(() => schemeOf(dark));

dark.addEventListener('change', event => useScheme.setState(schemeOf(event)));
