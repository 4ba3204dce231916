import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

/** Put it before a layer, so that it takes the focus from the field beneath and never from the layer's own. */
export function DropFocus(): null {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}
