import { SHEET_UNITS } from '../../data/drawingLimits';
import { EYE_NAMES, TEMPLATE_NAMES } from '../../data/labels';
import type { TEMPLATE_INKS } from '../../theme/inks';
import type { Eye, Template } from '../../types/records';
import type { Point } from './strokes';

// Every template shows the eye as the examiner faces it, so a right eye's nasal side, and its disc, are on the right.

type Ink = keyof typeof TEMPLATE_INKS;

interface Outline {
  d: string;
  stroke: Ink;
  width: number;
  fill?: Ink;
}

interface Caption {
  text: string;
  /** On the text's baseline. */
  at: Point;
  anchor: 'start' | 'middle' | 'end';
}

export interface Diagram {
  outlines: Outline[];
  captions: Caption[];
}

export const CAPTION_UNITS = 44;

const MIDDLE = SHEET_UNITS / 2;
const HOURS = Array.from({ length: 12 }, (_, index) => index + 1);
const NASAL_DIRECTION: Record<Eye, number> = { OD: 1, OS: -1 };
const DISC_OFFSET = 112;

/** Curves from the disc's centre: two control points and an end, each nasal of and above the fovea. */
const VESSELS: Point[][] = [
  [
    [95, 150],
    [-70, 165],
    [-215, 80],
  ],
  [
    [105, 110],
    [40, 190],
    [-50, 245],
  ],
  [
    [120, 80],
    [150, 140],
    [178, 180],
  ],
  [
    [150, 40],
    [200, 45],
    [245, 70],
  ],
];

function atHour(hour: number, radius: number): Point {
  const angle = (hour * Math.PI) / 6;
  return [Math.round(MIDDLE + radius * Math.sin(angle)), Math.round(MIDDLE - radius * Math.cos(angle))];
}

const ring = (radius: number, look: Partial<Outline> = {}, x = MIDDLE): Outline => ({
  d: `M${x},${MIDDLE - radius}a${radius},${radius} 0 0 0 0,${2 * radius}a${radius},${radius} 0 0 0 0,${-2 * radius}Z`,
  stroke: 'outline',
  width: 3,
  ...look,
});

const spokes = (hours: number[], inner: number, outer: number, stroke: Ink = 'guide'): Outline => ({
  d: hours.map(hour => `M${atHour(hour, inner)}L${atHour(hour, outer)}`).join(''),
  stroke,
  width: 3,
});

const centred = (text: string, [x, y]: Point): Caption => ({ text, at: [x, y + CAPTION_UNITS / 3], anchor: 'middle' });

function discAndVessels(eye: Eye): Outline[] {
  const across = (nasal: number): number => MIDDLE + nasal * NASAL_DIRECTION[eye];
  const curves = [1, -1].flatMap(up =>
    VESSELS.map(curve => {
      const points = curve.map(([nasal, above]) => [across(nasal), MIDDLE - above * up]);
      return `M${across(DISC_OFFSET)},${MIDDLE}C${points.join(' ')}`;
    }),
  );
  return [{ d: curves.join(''), stroke: 'vessel', width: 5 }, ring(32, { fill: 'disc' }, across(DISC_OFFSET))];
}

const DIAGRAMS: Record<Template, Diagram> = {
  anterior: {
    outlines: [
      { d: 'M30,500C230,110 770,110 970,500C770,890 230,890 30,500Z', stroke: 'outline', width: 4 },
      { d: 'M90,320C290,65 710,65 910,320', stroke: 'guide', width: 4 },
      ring(270, { fill: 'shade' }),
      spokes(HOURS, 245, 270, 'outline'),
      ring(95, { fill: 'paper' }),
    ],
    captions: [],
  },
  // The rings are the equator, the ora serrata and the edge of the pars plana.
  fundus: {
    outlines: [
      spokes(HOURS, 280, 425),
      ...[280, 370, 425].map(radius => ring(radius)),
      ring(48, { stroke: 'guide', fill: 'shade' }),
      spokes([3, 6, 9, 12], 0, 10, 'outline'),
    ],
    captions: HOURS.map(hour => centred(String(hour), atHour(hour, 462))),
  },
  gonio: {
    outlines: [
      ring(400),
      ...[330, 260].map(radius => ring(radius, { stroke: 'guide' })),
      ring(190, { fill: 'shade' }),
      spokes([1.5, 4.5, 7.5, 10.5], 0, 400, 'outline'),
    ],
    captions: [centred('Superior', atHour(12, 445)), centred('Inferior', atHour(6, 445))],
  },
  blank: { outlines: [], captions: [] },
};

export const drawingTitle = (template: Template): string =>
  template === 'blank' ? 'Drawing' : `${TEMPLATE_NAMES[template]} drawing`;

/** Until the eye is known, nothing that depends on it is shown. */
export function diagramOf(template: Template, eye: Eye | null): Diagram {
  const { outlines, captions } = DIAGRAMS[template];
  if (!eye) return { outlines, captions };
  const name: Caption = { text: EYE_NAMES[eye], at: [28, 64], anchor: 'start' };
  const sides: Caption[] = [
    { text: eye === 'OD' ? 'Temporal' : 'Nasal', at: [28, 968], anchor: 'start' },
    { text: eye === 'OD' ? 'Nasal' : 'Temporal', at: [972, 968], anchor: 'end' },
  ];
  return {
    outlines: template === 'fundus' ? [...outlines, ...discAndVessels(eye)] : outlines,
    captions: template === 'blank' ? [name] : [...captions, name, ...sides],
  };
}
