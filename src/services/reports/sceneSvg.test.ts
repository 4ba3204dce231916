import { aMedication, aPressure } from '../../../dev/records/builders';
import { chartOf, patientId, readingsOn } from '../../../test/charts';
import { PALETTES } from '../../theme/palettes';
import { sceneSvg } from './sceneSvg';

test("a chart is drawn in the light palette, and users' text stays text", () => {
  const readings = readingsOn('2024-04-03', [aPressure('OD', 18)]);
  const svg = sceneSvg(
    chartOf('IOP', { readings, medications: [aMedication({ patientId, name: `<b>"O'Neil"&Ив</b>` })] }),
  );
  expect(new Set(svg.match(/<\w+/g))).toEqual(new Set(['<svg', '<path', '<text']));
  expect(svg).toContain('&#60;b&#62;&#34;O&#39;Neil&#34;&#38;Ив&#60;/b&#62;');
  expect(svg).toContain(`stroke="${PALETTES.light.OD}"`);
  expect(svg).not.toContain('undefined');
});
