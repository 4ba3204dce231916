import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SealedProps } from './sealContract';

export function Sealed({ by, children }: SealedProps): ReactElement {
  return (
    <>
      <div inert={!!by} style={{ display: 'contents', visibility: by ? 'hidden' : undefined }}>
        {children}
      </div>
      {by ? <View style={StyleSheet.absoluteFill}>{by}</View> : null}
    </>
  );
}
