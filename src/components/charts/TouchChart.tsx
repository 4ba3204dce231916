import { useMemo, useRef, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { themed } from '../../theme/themed';
import { useTextScale } from '../../theme/typeface';
import { chartScene, USUAL_PLOT_HEIGHT, type ChartSpec } from '../../utils/charts/chart';
import { nearestReading } from '../../utils/charts/readOut';
import { SceneView } from './SceneView';

interface Props {
  spec: ChartSpec;
  width: number;
  /** The visit under the cursor. */
  visitId: string;
  onPick: (visitId: string) => void;
}

/** Where a touch began, and what it has turned out to be. */
interface Touch {
  pageX: number;
  pageY: number;
  kind: 'tap' | 'slide' | 'scroll';
}

const HALO = 20;
const LONGEST_TAP = 8;
const FLATTEST_PLOT = 0.4;

/** A chart on which a tap, or a slide sideways, picks the nearest visit. A slide up or down is left to scroll. */
export function TouchChart({ spec, width, visitId, onPick }: Props): ReactElement | null {
  const styles = useStyles();
  const textScale = useTextScale();
  const scene = useMemo(() => {
    const plotHeight = Math.round(Math.max(USUAL_PLOT_HEIGHT * Math.sqrt(textScale), width * FLATTEST_PLOT));
    return chartScene(spec, { width, plotHeight, textScale });
  }, [spec, width, textScale]);
  const touch = useRef<Touch>({ pageX: 0, pageY: 0, kind: 'tap' });
  if (!scene) return null;

  const pick = ({ nativeEvent }: GestureResponderEvent): void =>
    onPick(nearestReading(scene.points, { x: nativeEvent.locationX, y: nativeEvent.locationY }).visitId);

  function begin({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    touch.current = { pageX, pageY, kind: 'tap' };
  }

  function move(event: GestureResponderEvent): void {
    const sideways = Math.abs(event.nativeEvent.pageX - touch.current.pageX);
    const upOrDown = Math.abs(event.nativeEvent.pageY - touch.current.pageY);
    if (touch.current.kind === 'tap' && Math.max(sideways, upOrDown) > LONGEST_TAP) {
      touch.current.kind = sideways > upOrDown ? 'slide' : 'scroll';
    }
    if (touch.current.kind === 'slide') pick(event);
  }

  const picked = scene.points.filter(point => point.reading.visitId === visitId);
  const { top, bottom } = scene.plot;
  return (
    <SceneView
      scene={scene}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => touch.current.kind !== 'slide'}
      onResponderGrant={begin}
      onResponderMove={move}
      onResponderRelease={event => touch.current.kind === 'tap' && pick(event)}
      style={styles.surface}
    >
      {picked[0] && <View style={[styles.cursor, { left: picked[0].x, top, height: bottom - top }]} />}
      {picked.map(({ x, y, reading }) => (
        <View key={reading.id} style={[styles.halo, { left: x, top: y }]} />
      ))}
    </SceneView>
  );
}

const useStyles = themed(({ text }) => ({
  // With no child taking the touch, its place is always measured from this corner.
  surface: { pointerEvents: 'box-only', userSelect: 'none' },
  cursor: { position: 'absolute', width: 2, marginLeft: -1, backgroundColor: text, opacity: 0.2 },
  halo: {
    position: 'absolute',
    width: HALO,
    height: HALO,
    margin: -HALO / 2,
    borderRadius: HALO / 2,
    backgroundColor: text,
    opacity: 0.14,
  },
}));
