import { PALETTES, type Tone } from '../../theme/palettes';
import { viewBoxOf, type Label, type Scene, type Shape } from '../../utils/charts/scene';
import { escapeHtml } from './escape';

/** None is wider than Inter, for which the labels were spaced. */
const FONTS = 'Inter, Helvetica, Roboto, Arial, sans-serif';

const colour = (tone?: Tone): string => (tone ? PALETTES.light[tone] : 'none');

function element(name: string, attributes: Record<string, string | number | undefined>, content = ''): string {
  const given = Object.entries(attributes).filter(([, value]) => value !== undefined);
  return `<${name}${given.map(([key, value]) => ` ${key}="${escapeHtml(String(value))}"`).join('')}>${content}</${name}>`;
}

const pathElement = ({ d, fill, stroke, width, cap, dash, opacity }: Shape): string =>
  element('path', {
    d,
    opacity,
    fill: colour(fill),
    stroke: colour(stroke),
    'stroke-width': width,
    'stroke-linecap': cap,
    'stroke-dasharray': dash?.join(' '),
  });

const textElement = ({ text, x, y, size, anchor, tone, bold }: Label): string =>
  element(
    'text',
    { x, y, fill: colour(tone), 'font-size': size, 'font-weight': bold ? 700 : 400, 'text-anchor': anchor },
    escapeHtml(text),
  );

/** A scene as an SVG that needs nothing else, in the light palette. It scales if CSS gives it another size. */
export const sceneSvg = (scene: Scene): string =>
  element(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width: scene.width,
      height: scene.height,
      viewBox: viewBoxOf(scene),
      role: 'img',
      'aria-label': scene.description,
      'font-family': FONTS,
      'stroke-linejoin': 'round',
    },
    [...scene.shapes.map(pathElement), ...scene.labels.map(textElement)].join(''),
  );
