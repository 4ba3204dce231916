import { memo, type ReactElement } from 'react';
import type { MeasurementKind, Reading } from '../../types/records';
import { sparklineShapes } from '../../utils/charts/sparkline';
import { Measured } from './Measured';
import { SceneView } from './SceneView';

interface Props {
  /** One person's, oldest first. */
  readings: readonly Reading[];
  kind: MeasurementKind;
  /** The accessible name. */
  label: string;
  height: number;
}

/** A small graph of both eyes without axes, as wide as its place. */
export const Sparkline = memo(function Sparkline({ readings, kind, label, height }: Props): ReactElement {
  return (
    <Measured minHeight={height}>
      {width => {
        const shapes = sparklineShapes(readings, kind, width, height);
        return <SceneView scene={{ width, height, shapes, labels: [], description: label }} />;
      }}
    </Measured>
  );
});
