import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { TEMPLATE_INKS } from '../../theme/inks';
import type { Stroke } from '../../types/records';
import { erase, ERASER_RADIUS_UNITS, sheetPoint, type Point } from '../../utils/drawing/strokes';
import { counted } from '../../utils/text';
import { DrawingSheet, SHEET_BOX, StrokeLine, type SheetProps } from './DrawingSheet';
import type { Tool } from './DrawingTools';

interface Props extends SheetProps {
  tool: Tool;
  /** Called once a gesture, when the finger lifts, if it changed anything. */
  onDraw: (strokes: Stroke[]) => void;
}

interface Gesture {
  /** The first finger. Others, such as a resting palm, are ignored. */
  finger: string;
  /** The sheet's corner on the screen. A touch's own location is unreliable once it has left the sheet. */
  corner: Point;
  points: Point[];
  /** What the eraser has left so far. */
  kept: Stroke[];
}

/** The stroke under way has a layer of its own, so that moving the pen never redraws the finished ones. */
export function DrawingCanvas({ tool: { erasing, ...pen }, onDraw, strokes, ...sheet }: Props): ReactElement {
  const [shown, setShown] = useState<Gesture | null>(null);
  // Touches can come faster than renders.
  const gesture = useRef(shown);
  const { side } = sheet;

  function track(next: Gesture | null): void {
    gesture.current = next;
    setShown(next);
  }

  function reach(from: Gesture, { pageX, pageY }: { pageX: number; pageY: number }): void {
    const point = sheetPoint(pageX - from.corner[0], pageY - from.corner[1], side);
    const last = from.points.at(-1);
    if (last?.[0] === point[0] && last[1] === point[1]) return;
    const kept = erasing ? erase(from.kept, last ?? point, point) : from.kept;
    track({ ...from, points: [...from.points, point], kept });
  }

  function begin({ nativeEvent: touch }: GestureResponderEvent): void {
    const corner: Point = [touch.pageX - touch.locationX, touch.pageY - touch.locationY];
    reach({ finger: touch.identifier, corner, points: [], kept: strokes }, touch);
  }

  function move({ nativeEvent }: GestureResponderEvent): void {
    const touch = nativeEvent.touches.find(({ identifier }) => identifier === gesture.current?.finger);
    if (gesture.current && touch) reach(gesture.current, touch);
  }

  function finish(): void {
    if (!gesture.current) return;
    const { points, kept } = gesture.current;
    track(null);
    const drawn = erasing ? kept : [...strokes, { ...pen, points }];
    if (drawn !== strokes) onDraw(drawn);
  }

  const tip = shown?.points.at(-1);
  return (
    <View
      accessible
      role="img"
      aria-label={`Drawing area, ${counted(strokes.length, 'stroke')}`}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={move}
      onResponderRelease={finish}
      onResponderTerminate={finish}
      style={styles.canvas}
    >
      <DrawingSheet {...sheet} strokes={shown?.kept ?? strokes} />
      <Svg width={side} height={side} viewBox={SHEET_BOX} style={StyleSheet.absoluteFill}>
        {shown && !erasing && <StrokeLine stroke={{ ...pen, points: shown.points }} />}
        {tip && erasing && (
          <Circle cx={tip[0]} cy={tip[1]} r={ERASER_RADIUS_UNITS} fill={TEMPLATE_INKS.outline} opacity={0.5} />
        )}
      </Svg>
    </View>
  );
}

// Without these, a browser would scroll, swipe back or select text under the finger.
const BROWSER_GESTURES_OFF = { touchAction: 'none', userSelect: 'none' } as const;

const styles = StyleSheet.create({ canvas: { ...BROWSER_GESTURES_OFF, pointerEvents: 'box-only' } });
