import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { RoundButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choice } from '../../components/Choice';
import { DateField } from '../../components/form/DateField';
import { SuggestField } from '../../components/form/SuggestField';
import { TextField, type TextFieldProps } from '../../components/form/TextField';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { NOTATION_NAMES } from '../../data/labels';
import { OPERATOR_NAMES, QUERY_FIELD_NAMES } from '../../data/queryFields';
import { DIAGNOSES, PROCEDURE_TYPES, RISK_FACTORS } from '../../data/terms';
import type { QueryForm } from '../../hooks/research/useQueryForm';
import { TOUCH_TARGET } from '../../theme/scales';
import type { Notation, QueryField } from '../../types/records';
import type { ConditionValues } from '../../utils/research/queryForm';

const SUGGESTIONS = { diagnosis: DIAGNOSES, procedure: PROCEDURE_TYPES, risk: RISK_FACTORS };
const ACUITY_EXAMPLES: Record<Notation, string> = {
  metric: '6/12',
  imperial: '20/40',
  logmar: '0.30',
  decimal: '0.5',
  letters: '70',
};

export function ConditionCard({ index, form }: { index: number; form: QueryForm }): ReactElement | null {
  const { logic, conditions } = form.formik.values;
  const condition = conditions[index];
  if (!condition) return null;
  const { field, op, notation } = condition;
  const path = (name: keyof ConditionValues): string => `conditions.${index}.${name}`;
  const set = (name: keyof ConditionValues) => (value: string) => void form.formik.setFieldValue(path(name), value);
  const title = `Condition ${index + 1}`;

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row style={styles.head}>
        <Text variant="section" style={styles.title}>
          {index ? `${logic} · ${title}` : title}
        </Text>
        {conditions.length > 1 && (
          <RoundButton
            kind="quiet"
            icon="close"
            label={`Remove condition ${index + 1}`}
            onPress={() => form.removeCondition(index)}
          />
        )}
      </Row>
      <Choice<QueryField>
        label="Field"
        names={QUERY_FIELD_NAMES}
        value={field}
        onChange={next => form.changeField(index, next)}
      />
      <Divider bold />
      <Choice label="Operator" names={OPERATOR_NAMES[field]} value={op} onChange={set('op')} />
      <ValueField condition={condition} name={path('value')} label={op === 'between' ? 'From' : 'Value'} />
      {op === 'between' && <ValueField condition={condition} name={path('upper')} label="To" />}
      {field === 'va' && <Choice label="Notation" names={NOTATION_NAMES} value={notation} onChange={set('notation')} />}
    </Card>
  );
}

function ValueField({ condition, ...input }: TextFieldProps & { condition: ConditionValues }): ReactElement {
  const { field, notation } = condition;
  switch (field) {
    case 'age':
      return <TextField {...input} keyboardType="number-pad" placeholder="Years old today" />;
    case 'iop':
      return <TextField {...input} keyboardType="decimal-pad" placeholder="mmHg" />;
    case 'va':
      return (
        <TextField
          {...input}
          keyboardType="numbers-and-punctuation"
          placeholder={`Such as ${ACUITY_EXAMPLES[notation]} or CF`}
        />
      );
    case 'date':
      return <DateField {...input} future />;
    case 'medication':
      return <TextField {...input} placeholder="Drug name" hint="Stopped and injected drugs count too" />;
    default:
      return <SuggestField key={field} {...input} options={SUGGESTIONS[field]} shownAtFirst={1} />;
  }
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12 },
  // The button's touch target reaches into the card's padding.
  head: { minHeight: TOUCH_TARGET, marginTop: -10, marginBottom: -10, marginRight: -10 },
  title: { flex: 1 },
});
