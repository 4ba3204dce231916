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
}

const HEIGHT = 56;

/** A small graph of both eyes without axes, as wide as its place. */
export const Sparkline = memo(function Sparkline({ readings, kind, label }: Props): ReactElement {
  return (
    <Measured minHeight={HEIGHT}>
      {width => {
        const shapes = sparklineShapes(readings, kind, width, HEIGHT);
        return <SceneView scene={{ width, height: HEIGHT, shapes, labels: [], description: label }} />;
      }}
    </Measured>
  );
});
