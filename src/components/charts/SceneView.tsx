import { memo, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { PALETTES, type Scheme, type Tone } from '../../theme/palettes';
import { useScheme } from '../../theme/scheme';
import { typeface } from '../../theme/typeface';
import { viewBoxOf, type Scene } from '../../utils/charts/scene';

interface Props {
  scene: Scene;
  /** Overrides the device's light or dark. */
  scheme?: Scheme;
}

/** A scene as one named image. Children lie on top of it. */
export function SceneView({ scene, scheme, children, ...rest }: Props & ViewProps): ReactElement {
  return (
    <View accessible role="img" aria-label={scene.description} {...rest}>
      <Artwork scene={scene} scheme={scheme} />
      {children}
    </View>
  );
}

const Artwork = memo(function Artwork({ scene, scheme }: Props): ReactElement {
  const deviceScheme = useScheme();
  const paint = (tone?: Tone): string => (tone ? PALETTES[scheme ?? deviceScheme][tone] : 'none');
  return (
    <Svg aria-hidden width={scene.width} height={scene.height} viewBox={viewBoxOf(scene)}>
      {scene.shapes.map((shape, index) => (
        <Path
          key={index}
          d={shape.d}
          fill={paint(shape.fill)}
          fillOpacity={shape.opacity}
          stroke={paint(shape.stroke)}
          strokeOpacity={shape.opacity}
          strokeWidth={shape.width}
          strokeLinecap={shape.cap}
          strokeLinejoin="round"
          strokeDasharray={shape.dash}
        />
      ))}
      {scene.labels.map(({ text, x, y, size, anchor, tone, bold }, index) => (
        <Text
          key={index}
          x={x}
          y={y}
          fill={paint(tone)}
          fontFamily={typeface(size, bold ? 'bold' : 'regular').fontFamily}
          fontSize={size}
          textAnchor={anchor}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
});
