import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScroll } from '../../components/form/FormScroll';
import { Row } from '../../components/layout';
import { Footer } from '../../components/Page';
import { MAX_CONDITIONS } from '../../data/queryFields';
import { useQueryForm } from '../../hooks/research/useQueryForm';
import { useModeWords } from '../../hooks/usePreferences';
import type { Query } from '../../types/query';
import { TabScreen } from '../common/frames';
import { ConditionCard } from './ConditionCard';
import { NameSheet } from './NameSheet';
import { SavedQueries } from './SavedQueries';

const LOGIC_NAMES: Record<Query['logic'], string> = { AND: 'AND', OR: 'OR' };
/** The tab bar already clears the home bar. */
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export function QueryScreen(): ReactElement {
  const { navigate } = useNavigation();
  const form = useQueryForm();
  const [naming, setNaming] = useState<Query | null>(null);
  const { logic, conditions } = form.formik.values;

  function run(query: Query, name?: string): void {
    Keyboard.dismiss();
    navigate('QueryResults', { query, name });
  }

  return (
    <TabScreen title="Query" subtitle={`Find ${useModeWords().many} by their records`}>
      <FormikProvider value={form.formik}>
        {/* A new key starts at the top, where a query that was just loaded is. */}
        <FormScroll key={form.loads}>
          {conditions.map((_, index) => (
            <ConditionCard key={index} index={index} form={form} />
          ))}
          {conditions.length > 1 && (
            <ChoiceField
              name="logic"
              label={logic === 'AND' ? 'Every condition must hold' : 'Any one condition is enough'}
              names={LOGIC_NAMES}
            />
          )}
          {conditions.length < MAX_CONDITIONS && (
            <Button kind="secondary" icon="add" label="Add condition" onPress={form.addCondition} />
          )}
          <SavedQueries onRun={saved => run(saved, saved.name)} onLoad={form.load} onRename={setNaming} />
        </FormScroll>
      </FormikProvider>
      <SafeAreaInsetsContext value={NO_INSETS}>
        <Footer>
          <Row wrap>
            <Button kind="secondary" label="Save query" onPress={() => form.submit(setNaming)} />
            <Button grow icon="play" label="Run" onPress={() => form.submit(run)} />
          </Row>
        </Footer>
      </SafeAreaInsetsContext>
      {naming && <NameSheet query={naming} onClose={() => setNaming(null)} />}
    </TabScreen>
  );
}
