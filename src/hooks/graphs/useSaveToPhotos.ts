import { useState } from 'react';
import { Linking, Platform, type View } from 'react-native';
import { photos } from '../../services/device/photos';
import type { Picture } from '../../services/device/photosContract';
import { ask, attempt, toast } from '../../stores/prompts';
import type { MeasurementKind } from '../../types/records';
import type { ChartSpec } from '../../utils/charts/chart';
import { pictureScene } from '../../utils/charts/picture';
import type { Scene } from '../../utils/charts/scene';

interface SaveToPhotos {
  save: () => void;
  /** During a save, the picture to draw out of sight. */
  staged: { scene: Scene; onDrawn: (view: View) => void } | null;
}

const FILE_NAMES: Record<MeasurementKind, string> = { VA: 'eyefolk-acuity-graph', IOP: 'eyefolk-iop-graph' };
const WHERE_TO_ALLOW =
  Platform.OS === 'ios'
    ? 'tap Photos and choose Add Photos Only'
    : 'tap Permissions and allow Storage or Files and media';

async function addToPhotos(picture: Picture): Promise<void> {
  if (await photos.add(picture)) return toast(photos.savedMessage);
  const openSettings = await ask({
    title: 'Photo permission needed',
    message: `Eyefolk is not allowed to add photos. Open Eyefolk in Settings, ${WHERE_TO_ALLOW}, then try again.`,
    yes: 'Open Settings',
    no: 'Not now',
  });
  if (openSettings) await Linking.openSettings();
}

export function useSaveToPhotos(spec: ChartSpec, relation: string | null): SaveToPhotos {
  const [scene, setScene] = useState<Scene | null>(null);
  async function onDrawn(view: View): Promise<void> {
    const name = FILE_NAMES[spec.kind];
    if (scene) await attempt('The graph was not saved', () => addToPhotos({ name, scene, view }));
    setScene(null);
  }
  return { save: () => setScene(busy => busy ?? pictureScene(spec, relation)), staged: scene && { scene, onDrawn } };
}
