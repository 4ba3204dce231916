import { useLayoutEffect, type ReactElement } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import type { SealedProps } from './sealContract';

export function Sealed({ by, children }: SealedProps): ReactElement {
  return (
    <>
      <View collapsable={false} aria-hidden={!!by} style={[styles.app, !!by && styles.hidden]}>
        {children}
      </View>
      {by ? <DropFocus /> : null}
      {by ? <Layer>{by}</Layer> : null}
    </>
  );
}

/** Comes before the layer, so that it takes the focus from the field beneath and never from the PIN's. */
function DropFocus(): null {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}

/**
 * On Android a window of its own takes the back button and every key, and rises above an open calendar.
 * iOS would refuse to present one while a sheet is still closing.
 */
function Layer({ children }: Pick<SealedProps, 'children'>): ReactElement {
  if (Platform.OS !== 'android') return <View style={StyleSheet.absoluteFill}>{children}</View>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => undefined}>
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 }, hidden: { opacity: 0, pointerEvents: 'none' } });
