import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EYE_NAMES } from '../../data/labels';
import { RADIUS } from '../../theme/scales';
import { themed } from '../../theme/themed';
import type { Drawing } from '../../types/records';
import { drawingTitle } from '../../utils/drawing/templates';
import { DrawingSheet } from './DrawingSheet';

interface Props {
  drawing: Drawing;
  /** Its PNG: undefined while that is being found, and null to draw the strokes instead. */
  uri: string | null | undefined;
}

const SIDE = 240;

export function Thumbnail({ drawing: { template, eye, strokes }, uri }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${drawingTitle(template)}, ${EYE_NAMES[eye]}`} style={styles.frame}>
      {uri === null ? (
        <DrawingSheet template={template} eye={eye} strokes={strokes} side={SIDE} />
      ) : (
        // A copy in the image cache on disk would outlive the drawing.
        <Image source={uri} accessibilityLabel="Preview" cachePolicy="memory" style={styles.picture} />
      )}
    </View>
  );
}

const useStyles = themed(({ line }) => ({
  frame: {
    alignSelf: 'center',
    marginVertical: 4,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: line,
    borderRadius: RADIUS.field,
  },
  picture: { width: SIDE, height: SIDE },
}));
