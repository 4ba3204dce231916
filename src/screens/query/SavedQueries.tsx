import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { RecordCard } from '../../components/RecordCard';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useDeleteQuery, useSavedQueries } from '../../hooks/research/useSavedQueries';
import type { SavedQuery } from '../../types/records';
import { describeQuery } from '../../utils/research/queryText';

type Props = Record<'onRun' | 'onLoad' | 'onRename', (query: SavedQuery) => void>;

export function SavedQueries({ onRun, onLoad, onRename }: Props): ReactElement {
  const actions = { Run: onRun, Load: onLoad, Rename: onRename, Delete: useDeleteQuery() };
  return (
    <Section title="Saved queries" gap={10}>
      <Loaded from={useSavedQueries()}>
        {queries =>
          queries.length ? (
            queries.map(query => (
              <RecordCard
                key={query.id}
                icon="bookmark-outline"
                title={query.name}
                detail={describeQuery(query)}
                onPress={() => onRun(query)}
                actions={Object.entries(actions).map(([label, act]) => (
                  <Button
                    key={label}
                    compact
                    kind="quiet"
                    label={label}
                    spoken={`${label} ${query.name}`}
                    onPress={() => act(query)}
                  />
                ))}
              />
            ))
          ) : (
            <Text variant="quiet">None yet. Save a query to run it again with one tap.</Text>
          )
        }
      </Loaded>
    </Section>
  );
}
