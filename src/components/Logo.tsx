import type { ReactElement } from 'react';
import { Image } from 'react-native';

export function Logo({ size = 76 }: { size?: number }): ReactElement {
  return <Image aria-hidden source={require('../../assets/logo.png')} style={{ width: size, height: size }} />;
}
