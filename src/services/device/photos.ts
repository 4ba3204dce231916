import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { Photos } from './photosContract';

const ADD_ONLY = true;

export const photos: Photos = {
  savedMessage: 'Saved to Photos',
  async add({ name, view }) {
    if (!(await requestPermissionsAsync(ADD_ONLY, [])).granted) return false;
    // iOS's usual way of capturing can come back blank for a view that is off the screen.
    const file = await captureRef(view, { format: 'png', fileName: name, useRenderInContext: true });
    try {
      await Asset.create(file);
    } finally {
      releaseCapture(file);
    }
    return true;
  },
};
