import type { ReactElement } from 'react';
import { useTextScale } from '../../theme/typeface';
import { chartScene, type ChartSize, type ChartSpec } from '../../utils/charts/chart';
import { Text } from '../Text';
import { Measured } from './Measured';
import { SceneView } from './SceneView';

/** A chart with its legend, as wide as its place. It takes no touches. */
export function Chart({ plotHeight, ...spec }: ChartSpec & Pick<ChartSize, 'plotHeight'>): ReactElement {
  const textScale = useTextScale();
  return (
    <Measured>
      {width => {
        const scene = chartScene(spec, { width, plotHeight, textScale });
        return scene ? <SceneView scene={scene} /> : <Text variant="quiet">No readings yet</Text>;
      }}
    </Measured>
  );
}
