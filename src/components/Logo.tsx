import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { MARK } from '../data/brand';
import { usePalette } from '../theme/themed';

export function Logo({ size = 76 }: { size?: number }): ReactElement {
  const { accent, onAccent } = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={accent} />
      <Path d={MARK.lids} fill="none" stroke={onAccent} strokeWidth={MARK.lidWidth} strokeLinejoin="round" />
      <Path d={MARK.person} fill={onAccent} />
    </Svg>
  );
}
