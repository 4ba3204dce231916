import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Scene } from '../../utils/charts/scene';
import { SceneView } from './SceneView';

/** Draws a scene out of sight, in the light palette, so that it can be captured. */
export function Offstage({ scene, onDrawn }: { scene: Scene; onDrawn: (view: View) => void }): ReactElement {
  const view = useRef<View>(null);
  return (
    <View
      ref={view}
      aria-hidden
      collapsable={false}
      onLayout={() => view.current && onDrawn(view.current)}
      style={[styles.away, { width: scene.width, height: scene.height }]}
    >
      <SceneView scene={scene} scheme="light" />
    </View>
  );
}

const styles = StyleSheet.create({ away: { position: 'absolute', top: 0, left: -10_000 } });
