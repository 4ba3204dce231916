import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, GUTTER, RADIUS } from '../theme/scales';
import { themed } from '../theme/themed';
import { RoundButton } from './Button';
import { Column, Row } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A card that slides up from the bottom. It is open for as long as it is mounted. */
export function Sheet({ title, subtitle, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER.form;
  const [translateY] = useState(() => new Animated.Value(240));
  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration: 180, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [translateY]);

  return (
    <Overlay label={title} place="flex-end" onClose={onClose}>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View style={[styles.sheet, { transform: [{ translateY }] }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, { paddingBottom }]}>
          <Row>
            <Column fill gap={0}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle ? <Text variant="quiet">{subtitle}</Text> : null}
            </Column>
            <RoundButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = themed(({ card }) => ({
  sheet: {
    ...COLUMN,
    maxHeight: '90%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: card,
  },
  content: { padding: GUTTER.form, gap: 12 },
}));
