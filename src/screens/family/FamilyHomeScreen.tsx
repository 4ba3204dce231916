import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { ME } from '../../data/relations';
import { useFamilyCards } from '../../hooks/useFamily';
import { useAddPatient } from '../../hooks/usePatients';
import { useOpenReviews } from '../../hooks/visits/useReviews';
import { BackupReminder } from '../backup/BackupReminder';
import { NoMatches, PeopleFrame } from '../patients/PeopleFrame';
import { ComingUp } from './ComingUp';
import { MemberCard } from './MemberCard';

export function FamilyHomeScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const cards = useFamilyCards(search);
  const openReviews = useOpenReviews();
  const searching = !!search.trim();
  return (
    <PeopleFrame search={search} onSearch={setSearch} searchHint="Name, relation or condition">
      {/* Both are awaited, so that the cards do not move under a finger when the reviews arrive. */}
      <Loaded from={openReviews}>
        {reviews => (
          <Loaded from={cards}>
            {members => (
              <CardList
                data={members}
                initialNumToRender={4}
                renderItem={({ item }) => <MemberCard member={item} />}
                onEndReached={cards.loadMore}
                ListHeaderComponent={
                  <Column>
                    <BackupReminder />
                    {reviews.length > 0 && !searching && <ComingUp reviews={reviews} />}
                  </Column>
                }
                ListEmptyComponent={searching ? NoMatches : NoMembers}
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </PeopleFrame>
  );
}

function NoMembers(): ReactElement {
  const startAdding = useAddPatient();
  return (
    <EmptyState
      icon="people-outline"
      title="No family members yet"
      message="Each person gets their own records and graphs."
    >
      <Button label="Add yourself" icon="person-outline" onPress={() => startAdding(ME)} />
      <Button kind="secondary" label="Add a relative" icon="people-outline" onPress={startAdding} />
    </EmptyState>
  );
}
