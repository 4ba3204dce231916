import { PALETTES } from '../../theme/palettes';
import type { Paper } from '../../utils/reports/paper';

const { accent, wash, line, text, quiet, OD, OS, amber, amberWash, alert, alertWash } = PALETTES.light;
const FAMILY = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";

/** Spells out every sign, so that text can end neither the string nor the style element. */
const cssString = (words: string): string =>
  `"${words.replace(/[^\w ]/gu, sign => `\\${sign.codePointAt(0)?.toString(16)} `)}"`;

/** `pageLabel` goes at the foot of each page, so that a loose sheet still says whose it is. */
export const reportCss = ({ widthPt, heightPt, marginPt }: Paper, pageLabel: string): string => `
@page {
  size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt; font: 9px ${FAMILY}; color: ${quiet};
  @bottom-left { content: ${cssString(pageLabel)}; }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); white-space: nowrap; }
}
* { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 11.5px/1.3 ${FAMILY}; color: ${text}; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
header { padding-bottom: 6px; border-bottom: 2px solid ${accent}; }
h1 { font-size: 21px; font-weight: 800; line-height: 1.2; }
h2, .kind { color: ${accent}; font-size: 12.5px; font-weight: 800; }
h2 { margin-bottom: 2px; break-after: avoid; }
.kind { float: right; margin: 7px 0 0 16px; }
section { clear: both; padding-top: 9px; }
.left, .right { width: 48.8%; break-inside: avoid; }
.left { float: left; clear: left; }
.right { float: right; clear: right; }
.note, small, dt, th, footer { color: ${quiet}; }
.note, small, th, footer { font-size: 10px; }
.note { margin-top: 2px; break-before: avoid; }
h2 + .note { font-size: inherit; }
dd, td { white-space: pre-wrap; }
.fact { display: flex; gap: 8px; padding: 1.5px 0; }
.fact dt { flex: 0 0 110px; }
.alert { border-radius: 4px; background: ${alertWash}; }
.alert dt, .alert dd { color: ${alert}; font-weight: 700; }
.alert dt::after { content: " \\26a0\\fe0e"; }
.figures { display: flex; gap: 8px; break-inside: avoid; }
.figures p { flex: 1; padding: 8px 10px; border-radius: 8px; background: ${wash}; }
.figures b { display: block; font-size: 18px; }
.figures small { display: block; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 1.5px 6px 1.5px 0; border-bottom: 1px solid ${line}; text-align: left; vertical-align: baseline; }
th { border-bottom-color: ${quiet}; overflow-wrap: normal; }
th h2 { margin: 0; white-space: nowrap; }
td small { display: inline-block; }
td.brief { white-space: nowrap; }
td.long { min-width: 92px; }
.OD { color: ${OD}; }
.OS { color: ${OS}; }
.amber { padding: 0 2px; margin: 0 -2px; border-radius: 3px; background: ${amberWash}; color: ${amber}; }
figure { break-inside: avoid; }
svg { display: block; width: 100%; height: auto; }
.drawings svg { display: inline-block; width: 30%; margin-right: 1%; border: 1px solid ${line}; }
footer { clear: both; padding-top: 10px; }`;
