const light = {
  accent: '#0F766E',
  onAccent: '#FFFFFF',
  accentText: '#0F766E',
  wash: '#E7F1F1',
  page: '#F8F9FA',
  card: '#FFFFFF',
  field: '#F1F3F5',
  line: '#E4E6EB',
  text: '#1A1A1A',
  quiet: '#5B6270',
  OD: '#1D4ED8',
  OS: '#BE185D',
  amber: '#92400E',
  amberWash: '#FEF3C7',
  alert: '#B91C1C',
  alertWash: '#FEF2F2',
  alertFill: '#B91C1C',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type Palette = typeof light;
export type Tone = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  accent: '#0F766E',
  onAccent: '#FFFFFF',
  accentText: '#5EEAD4',
  wash: '#16302F',
  page: '#121214',
  card: '#1E1E22',
  field: '#1E1E22',
  line: '#2D2D35',
  text: '#F3F4F6',
  quiet: '#9CA3AF',
  OD: '#93C5FD',
  OS: '#F9A8D4',
  amber: '#FCD34D',
  amberWash: '#3B2A0A',
  alert: '#FCA5A5',
  alertWash: '#3B1618',
  alertFill: '#B91C1C',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };

/** Text and the wash behind it, for pills and notices. */
export const MOODS = {
  accent: { ink: 'accentText', ground: 'wash' },
  neutral: { ink: 'quiet', ground: 'field' },
  amber: { ink: 'amber', ground: 'amberWash' },
  alert: { ink: 'alert', ground: 'alertWash' },
  solid: { ink: 'onAccent', ground: 'accent' },
  onWash: { ink: 'accentText', ground: 'card' },
} as const satisfies Record<string, { ink: Tone; ground: Tone }>;

export type Mood = keyof typeof MOODS;
