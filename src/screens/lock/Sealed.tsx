import type { ReactElement } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { DropFocus } from '../../components/DropFocus';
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

/**
 * On Android a window of its own takes the back button and every key, and rises above an open calendar.
 * iOS would refuse to present one over a picker or a share sheet.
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
