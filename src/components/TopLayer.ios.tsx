import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { DropFocus } from './DropFocus';
import type { TopLayerProps } from './topLayerContract';

/** Not a Modal: iOS never shows one that opens while another is up, so its question would wait for ever. */
export function TopLayer({ onClose, children }: TopLayerProps): ReactElement {
  return (
    // A touch that nothing in the layer takes would otherwise reach a button around it in the React tree.
    <View onStartShouldSetResponder={() => true} style={styles.anchor}>
      <DropFocus />
      <FullWindowOverlay>
        <View collapsable={false} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </FullWindowOverlay>
    </View>
  );
}

const styles = StyleSheet.create({ anchor: { position: 'absolute' } });
