import { useWindowDimensions } from 'react-native';
import { useTextScale } from './typeface';

const ROOMY_WIDTH = 350;

/** True on a small phone or with enlarged text, when headers must give their room to the content. */
export function useIsTight(): boolean {
  return useWindowDimensions().width / useTextScale() < ROOMY_WIDTH;
}
