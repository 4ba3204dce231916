export const TOUCH_TARGET = 44;
export const RADIUS = { pill: 8, field: 12, card: 14, chip: 16, dialog: 18, sheet: 24 };
export const GUTTER = { list: 16, form: 20 };

/** Keeps lines readable on a tablet. */
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;
/** The content of a scrolling list of cards. */
export const CARD_LIST = { ...COLUMN, flexGrow: 1, padding: GUTTER.list, paddingTop: 8, gap: 10 } as const;

export const FONT = {
  regular: 'Inter_400Regular',
  medium: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
};
export type Weight = keyof typeof FONT;
