import { memo, type ReactElement, type Ref } from 'react';
import { Platform } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { SHEET_UNITS } from '../../data/drawingLimits';
import { TEMPLATE_INKS } from '../../theme/inks';
import type { Eye, Stroke, Template } from '../../types/records';
import { pathOf } from '../../utils/drawing/strokes';
import { CAPTION_UNITS, diagramOf } from '../../utils/drawing/templates';

export interface SheetProps {
  template: Template;
  eye: Eye | null;
  strokes: Stroke[];
  side: number;
  ref?: Ref<Svg>;
}

export const SHEET_BOX = `0 0 ${SHEET_UNITS} ${SHEET_UNITS}`;
// The app's own typeface would be missing from a browser's PNG.
const CAPTION_FONT = Platform.OS === 'ios' ? 'Helvetica' : 'sans-serif';

/** A template with strokes on it. */
export const DrawingSheet = memo(function DrawingSheet({ template, eye, strokes, side, ref }: SheetProps) {
  return (
    <Svg ref={ref} width={side} height={side} viewBox={SHEET_BOX}>
      <Diagram template={template} eye={eye} />
      {strokes.map((stroke, index) => (
        <StrokeLine key={index} stroke={stroke} />
      ))}
    </Svg>
  );
});

export const StrokeLine = memo(function StrokeLine({ stroke }: { stroke: Stroke }): ReactElement {
  return (
    <Path
      d={pathOf(stroke.points)}
      fill="none"
      stroke={stroke.color}
      strokeWidth={stroke.width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** A mounted sheet as a PNG. */
export async function captureSheet(sheet: Svg | null): Promise<Uint8Array<ArrayBuffer>> {
  const base64 = sheet && (await new Promise<string | undefined>(resolve => sheet.toDataURL(resolve)));
  if (!base64) throw new Error('The picture could not be made');
  return Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
}

const Diagram = memo(function Diagram({ template, eye }: Pick<SheetProps, 'template' | 'eye'>): ReactElement {
  const { outlines, captions } = diagramOf(template, eye);
  return (
    <G fontFamily={CAPTION_FONT} fontSize={CAPTION_UNITS}>
      <Rect width={SHEET_UNITS} height={SHEET_UNITS} fill={TEMPLATE_INKS.paper} />
      {outlines.map(({ d, fill, stroke, width }) => (
        <Path
          key={d}
          d={d}
          fill={fill ? TEMPLATE_INKS[fill] : 'none'}
          stroke={TEMPLATE_INKS[stroke]}
          strokeWidth={width}
        />
      ))}
      {captions.map(({ text, at: [x, y], anchor }) => (
        <Text key={text} x={x} y={y} textAnchor={anchor} fill={TEMPLATE_INKS.words}>
          {text}
        </Text>
      ))}
    </G>
  );
});
