// A drawing is on white paper in both schemes: its colours carry meaning, and its PNG is made once.

export const PEN_COLOURS = { Black: '#1A1A1A', Red: '#DC2626', Blue: '#2563EB' };
/** In units of the sheet. */
export const PEN_WIDTHS = { Fine: 5, Medium: 11, Thick: 24 };

/** Faint, so that nothing printed on a template is taken for a finding. */
export const TEMPLATE_INKS = {
  paper: '#FFFFFF',
  outline: '#9CA3AF',
  guide: '#D9DCE1',
  shade: '#F1F3F5',
  vessel: '#E9C4C4',
  disc: '#FEF3C7',
  words: '#5B6270',
};
