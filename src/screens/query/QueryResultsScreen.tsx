import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { Text } from '../../components/Text';
import { useQueryMatches } from '../../hooks/research/useQueryMatches';
import { useModeWords } from '../../hooks/usePreferences';
import type { StackProps } from '../../navigation/routes';
import { describeQuery } from '../../utils/research/queryText';
import { counted } from '../../utils/text';
import { PushedScreen } from '../common/frames';
import { MatchCard } from './MatchCard';

export function QueryResultsScreen({ route, navigation }: StackProps<'QueryResults'>): ReactElement {
  const { query, name } = route.params;
  const matches = useQueryMatches(query);
  const { one, many } = useModeWords();
  return (
    <PushedScreen title="Query results" subtitle={name}>
      <Loaded from={matches}>
        {found => (
          <CardList
            data={found}
            renderItem={({ item }) => <MatchCard match={item} />}
            onEndReached={matches.loadMore}
            ListHeaderComponent={
              <Column gap={2} style={styles.head}>
                <Text role="heading" aria-level={2} variant="figure">
                  {counted(matches.total, one, many)}
                </Text>
                <Text variant="quiet">{describeQuery(query)}</Text>
              </Column>
            }
            ListEmptyComponent={
              <EmptyState icon="funnel-outline" title="No matches" message="Try fewer conditions, or wider ones.">
                <Button label="Change the query" onPress={navigation.goBack} />
              </EmptyState>
            }
          />
        )}
      </Loaded>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({ head: { paddingVertical: 6 } });
