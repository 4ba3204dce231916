import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { useAddPatient, usePatientCountLabel } from '../../hooks/usePatients';
import { useModeWords } from '../../hooks/usePreferences';
import { COLUMN, GUTTER } from '../../theme/scales';
import { TabScreen } from '../common/frames';

interface Props {
  search: string;
  searchHint: string;
  onSearch: (text: string) => void;
  children: ReactNode;
}

/** What the home screen has in both modes: the title, the count, "+" and search. */
export function PeopleFrame({ search, searchHint, onSearch, children }: Props): ReactElement {
  const words = useModeWords();
  return (
    <TabScreen
      title={words.title}
      subtitle={usePatientCountLabel()}
      actions={<RoundButton kind="primary" icon="add" label={`Add ${words.one}`} onPress={useAddPatient()} />}
    >
      <View style={styles.search}>
        <SearchField value={search} placeholder={searchHint} onChange={onSearch} />
      </View>
      {children}
    </TabScreen>
  );
}

export function NoMatches(): ReactElement {
  return <EmptyState icon="search-outline" title="No matches" message="Check the spelling, or try fewer words." />;
}

const styles = StyleSheet.create({ search: { ...COLUMN, paddingHorizontal: GUTTER.list, paddingBottom: 2 } });
