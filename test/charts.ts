import { aVisit } from '../dev/records/builders';
import { chartScene } from '../src/utils/charts/chart';

export const patientId = 'fictional';

/** One visit's readings, as graphs are given them. With a time, they are home readings. */
export function readingsOn(date, measurements, time = null) {
  const visitId = aVisit({ patientId }).id;
  return measurements.map(measurement => ({ ...measurement, visitId, patientId, date, time, home: time !== null }));
}

export const specOf = (kind, records, rest = {}) => ({
  kind,
  unit: 'metric',
  today: '2026-01-01',
  records: { medications: [], procedures: [], targets: [], ...records },
  ...rest,
});

export const chartOf = (kind, records, rest = {}) => chartScene(specOf(kind, records, rest), { width: 328 });

export const cornersOf = shape =>
  [...shape.d.matchAll(/[ML](-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));

/** Where an eye's marks are drawn, read back from the paths. */
export const marksOf = ({ shapes, plot }, tone) =>
  shapes
    .filter(shape => shape.cap && shape.stroke === tone)
    .flatMap(cornersOf)
    .filter(({ y }) => y < plot.bottom);

export const textsOf = scene => scene.labels.map(label => label.text);
