import { SHEET_UNITS } from '../../data/drawingLimits';
import { TEMPLATE_INKS } from '../../theme/inks';
import type { Drawing } from '../../types/records';
import { pathOf } from '../../utils/drawing/strokes';
import { CAPTION_UNITS, diagramOf } from '../../utils/drawing/templates';
import { escapeHtml } from './escape';

const path = (d: string, colour: string, width: number, fill = 'none'): string =>
  `<path d="${escapeHtml(d)}" stroke="${escapeHtml(colour)}" stroke-width="${Number(width)}" fill="${fill}"/>`;

/** Drawn from the strokes, so that it prints sharper than the PNG would. */
export function drawingSvg({ template, eye, strokes }: Drawing): string {
  const { outlines, captions } = diagramOf(template, eye);
  return [
    `<svg viewBox="0 0 ${SHEET_UNITS} ${SHEET_UNITS}" font-size="${CAPTION_UNITS}" fill="${TEMPLATE_INKS.words}"`,
    ' stroke-linecap="round" stroke-linejoin="round">',
    ...outlines.map(({ d, stroke, width, fill }) => path(d, TEMPLATE_INKS[stroke], width, fill && TEMPLATE_INKS[fill])),
    ...captions.map(({ text, at: [x, y], anchor }) => `<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`),
    ...strokes.map(({ points, color, width }) => path(pathOf(points), color, width)),
    '</svg>',
  ].join('');
}
