import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  /** Holds the place until the width is known. */
  minHeight?: number;
  children: (width: number) => ReactNode;
}

/** Takes the width on offer, and tells its children what that is. */
export function Measured({ minHeight, children }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={[styles.box, { minHeight }]}
      // A screen under another one measures 0 on the web, and should come back as it was.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.floor(layout.width))}
    >
      {width > 0 && children(width)}
    </View>
  );
}

const styles = StyleSheet.create({ box: { width: '100%' } });
