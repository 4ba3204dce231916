import type { ReactElement } from 'react';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { useShownPatient } from '../../context/shownPatient';
import { useTimeline } from '../../hooks/useTimeline';
import { VisitCard } from './VisitCard';

export function TimelineTab(): ReactElement {
  const timeline = useTimeline(useShownPatient().id);
  return (
    <Loaded from={timeline}>
      {entries => (
        <CardList
          data={entries}
          renderItem={({ item }) => (item.kind === 'visit' ? <VisitCard visit={item.record} /> : null)}
          onEndReached={timeline.loadMore}
          ListEmptyComponent={
            <EmptyState
              icon="time-outline"
              title="No visits yet"
              message="Add a visit to start the timeline and the graphs."
            />
          }
        />
      )}
    </Loaded>
  );
}
