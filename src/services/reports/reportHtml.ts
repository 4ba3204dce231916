import { chartScene, type ChartSpec } from '../../utils/charts/chart';
import type {
  Report,
  ReportBlock,
  ReportCell,
  ReportFact,
  ReportFigure,
  ReportTable,
  ReportValue,
} from '../../utils/reports/model';
import type { Paper } from '../../utils/reports/paper';
import { dotted } from '../../utils/text';
import { drawingSvg } from './drawingSvg';
import { escapeHtml } from './escape';
import { reportCss } from './reportCss';
import { sceneSvg } from './sceneSvg';

/** Dates, eyes and values stay on one line, however wide their neighbours are. */
const BRIEF_CELL_CHARS = 12;
/** Wider than the page, so that a chart's lettering shrinks to the size of small print. */
const CHART_WIDTH = 880;
const PLOT_HEIGHT = { half: 140, whole: 200 };

const element = (tag: string, html: string[], className?: string | false): string =>
  `<${tag}${className ? ` class="${className}"` : ''}>${html.join('')}</${tag}>`;

/** The only way that text enters the page. No text gives no element. */
const words = (tag: string, text: string | undefined, className?: string | false): string =>
  text ? element(tag, [escapeHtml(text)], className) : '';

const factHtml = ({ label, text, alert }: ReportFact): string =>
  element('dl', [words('dt', label), words('dd', text)], alert ? 'fact alert' : 'fact');

const figureHtml = ({ value, label, note }: ReportFigure): string =>
  element('p', [words('b', value), words('span', label), words('small', note)]);

const valueHtml = ({ text, note, amber }: ReportValue): string =>
  element('div', [words('b', text, amber && 'amber'), ' ', words('small', note)]);

function cellHtml(cell: ReportCell): string {
  if (typeof cell !== 'string') return element('td', cell.map(valueHtml), 'long');
  return words('td', cell, cell.length > BRIEF_CELL_CHARS ? 'long' : 'brief') || element('td', []);
}

const titleIsInCorner = ({ columns, rows }: ReportTable): boolean => rows.length > 0 && !columns[0]?.label;

function tableHtml({ columns, rows }: ReportTable, title?: string): string {
  if (!rows.length) return '';
  const headings = columns.map(({ label, eye }, index) =>
    element('th', [label || index ? words('span', label, eye) : words('h2', title)]),
  );
  const lines = rows.map(cells => element('tr', cells.map(cellHtml)));
  const widths = columns.map(({ percent }) => (percent ? `<col style="width: ${percent}%">` : '<col>'));
  return element('table', [...widths, element('thead', [element('tr', headings)]), element('tbody', lines)]);
}

function chartHtml(chart: ChartSpec, half?: boolean): string {
  const scene = chartScene(chart, {
    width: CHART_WIDTH / (half ? 2 : 1),
    plotHeight: PLOT_HEIGHT[half ? 'half' : 'whole'],
  });
  return scene ? element('figure', [sceneSvg(scene)]) : words('p', 'No readings yet', 'note');
}

function contentHtml(block: ReportBlock): string {
  switch (block.kind) {
    case 'facts':
      return block.facts.map(factHtml).join('');
    case 'figures':
      return element('div', block.figures.map(figureHtml), 'figures');
    case 'table':
      return tableHtml(block, block.title);
    case 'chart':
      return chartHtml(block.chart, block.half);
    case 'drawings':
      return element('div', block.drawings.map(drawingSvg), 'drawings');
  }
}

function blockHtml(block: ReportBlock, className?: string): string {
  const title = block.kind === 'table' && titleIsInCorner(block) ? '' : words('h2', block.title);
  return element('section', [title, contentHtml(block), words('p', block.note, 'note')], className);
}

function blocksHtml(blocks: ReportBlock[]): string {
  let halves = 0;
  const sections = blocks.map((block, index) => {
    halves = block.half ? halves + 1 : 0;
    const alone = halves === 1 && !blocks[index + 1]?.half;
    return halves && !alone ? blockHtml(block, halves % 2 ? 'left' : 'right') : blockHtml(block);
  });
  return sections.join('');
}

/** A whole page that needs nothing else. Its policy forbids scripts and every request. */
export const reportHtml = (report: Report, paper: Paper): string => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
${words('title', report.title)}
<style>${reportCss(paper, dotted(report.subject, report.details))}</style>
</head>
<body>
${element('header', [words('p', report.title, 'kind'), words('h1', report.subject), words('p', report.details)])}
${blocksHtml(report.blocks)}
${words('footer', report.footer)}
</body>
</html>`;
