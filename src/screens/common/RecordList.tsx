import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { Column } from '../../components/layout';

interface Props<Item> {
  items: readonly Item[];
  add: { label: string; onPress: () => void };
  empty: { icon: IconName; title: string; message: string };
  /** Shown between the add button and the first card. */
  summary?: ReactNode;
  children: (item: Item) => ReactElement;
}

/** A patient's tab for one kind of record. */
export function RecordList<Item extends { id: string }>({ items, add, empty, ...parts }: Props<Item>): ReactElement {
  return (
    <CardList
      data={items}
      renderItem={({ item }) => parts.children(item)}
      ListHeaderComponent={
        items.length ? (
          <Column gap={10}>
            <Button compact kind="secondary" icon="add" {...add} />
            {parts.summary}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState {...empty}>
          <Button icon="add" {...add} />
        </EmptyState>
      }
    />
  );
}
