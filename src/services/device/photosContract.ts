import type { View } from 'react-native';
import type { Scene } from '../../utils/charts/scene';

export interface Picture {
  /** Without an extension. It never names a person. */
  name: string;
  scene: Scene;
  /** The scene, drawn out of sight. */
  view: View;
}

export interface Photos {
  /** What to say once a picture is saved. */
  savedMessage: string;
  /** Saves a PNG. Resolves to false when the user does not allow it. */
  add: (picture: Picture) => Promise<boolean>;
}
