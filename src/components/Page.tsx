import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_LIST, COLUMN, GUTTER } from '../theme/scales';
import { themed } from '../theme/themed';

interface Props {
  children: ReactNode;
}

/** The ground of every screen. Both phones draw edge to edge, so both need padding to clear the keyboard. */
export function Page({ children }: Props): ReactElement {
  const { left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[useStyles().page, { paddingLeft: left, paddingRight: right }]}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** A scrolling column of cards. */
export function PageScroll({ children }: Props): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER.list;
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={[CARD_LIST, { paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

/** Actions pinned below the content, clear of the home bar. */
export function Footer({ children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(useSafeAreaInsets().bottom, 10) }]}>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = themed(({ page, card, line }) => ({
  page: { flex: 1, backgroundColor: page },
  footer: { paddingTop: 10, borderTopWidth: 1, borderTopColor: line, backgroundColor: card },
  actions: { ...COLUMN, gap: 8, paddingHorizontal: GUTTER.list },
}));
