import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_LIST, GUTTER } from '../theme/scales';

/** A list of cards that draws only those near the screen. */
export function CardList<Item extends { id: string }>(props: FlatListProps<Item>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER.list;
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      initialNumToRender={8}
      windowSize={5}
      onEndReachedThreshold={1}
      contentContainerStyle={[CARD_LIST, { paddingBottom }]}
      {...props}
    />
  );
}
