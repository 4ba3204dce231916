import { formatRange } from '../calendar';
import { CHART_TITLES, chartScene, type ChartSpec } from './chart';
import { fitText, labelAt } from './lettering';
import { rectangle, type Scene } from './scene';

/** Wide enough for a slide, whatever the phone. */
const SIZE = { width: 720, plotHeight: 280, textScale: 1.1 };
const MARGIN = 24;
const TITLE = { size: 20, top: -62 };
const SUBTITLE = { size: 14, top: -33 };

/** A chart as it is saved: titled, on its own ground. It is given the relation alone, so it cannot show a name. */
export function pictureScene(spec: ChartSpec, relation: string | null): Scene | null {
  const chart = chartScene(spec, SIZE);
  if (!chart) return null;
  const dates = formatRange(chart.period);
  const subtitle = relation ? fitText(relation, SIZE.width, SUBTITLE.size, ` · ${dates}`) : dates;
  const page = { left: -MARGIN, top: TITLE.top - MARGIN, right: chart.width + MARGIN, bottom: chart.height + MARGIN };
  return {
    origin: { x: page.left, y: page.top },
    width: page.right - page.left,
    height: page.bottom - page.top,
    shapes: [{ d: rectangle(page), fill: 'card' }, ...chart.shapes],
    labels: [
      labelAt(CHART_TITLES[spec.kind], 0, TITLE.top, TITLE.size, { tone: 'text', bold: true }),
      labelAt(subtitle, 0, SUBTITLE.top, SUBTITLE.size),
      ...chart.labels,
    ],
    description: chart.description,
  };
}
