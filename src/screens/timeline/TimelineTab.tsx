import { useState, type ReactElement } from 'react';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { Section } from '../../components/Section';
import { TickBox } from '../../components/TickBox';
import { useShownPatient } from '../../context/shownPatient';
import { useOverview, useTimeline } from '../../hooks/useTimeline';
import { OverviewCards } from './OverviewCards';
import { TimelineRow } from './TimelineRow';

export function TimelineTab(): ReactElement {
  const { id } = useShownPatient();
  const overview = useOverview(id);
  const [withHome, setWithHome] = useState(true);
  const timeline = useTimeline({ patientId: id, withHome });
  return (
    <Loaded from={overview}>
      {standing => (
        <Loaded from={timeline}>
          {entries => (
            <CardList
              data={entries}
              initialNumToRender={4}
              renderItem={({ item }) => <TimelineRow entry={item} />}
              onEndReached={timeline.loadMore}
              ListHeaderComponent={
                <Column gap={10}>
                  <OverviewCards overview={standing} />
                  {entries.length > 0 && <Section title="History" />}
                  {standing.readings.some(reading => reading.home) && (
                    <TickBox label="Show home readings" ticked={withHome} onChange={setWithHome} />
                  )}
                </Column>
              }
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
      )}
    </Loaded>
  );
}
