import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { Choice } from '../../components/Choice';
import { DateField } from '../../components/form/DateField';
import { Column, Row } from '../../components/layout';
import { useToday } from '../../hooks/useToday';
import { useTextScale } from '../../theme/typeface';
import type { AuditFilter, RecordedType } from '../../types/audit';
import { rangeValues } from '../../utils/rangeForm';
import { usualPeriods, type AuditValues } from '../../utils/research/auditForm';

const DATE_FIELD_WIDTH = 165;

export function AuditFilters({ types, filter }: { types: RecordedType[]; filter: AuditFilter | null }): ReactElement {
  const { values, setValues } = useFormikContext<AuditValues>();
  const change = (changes: Partial<AuditValues>): void => void setValues({ ...values, ...changes });
  const today = useToday();
  const [since = today] = types.map(one => one.since).sort();
  // The chosen type keeps its chip after its last case is deleted, so that no filter is hidden.
  const typeNames = ['', ...types.map(one => one.type), values.type].map(type => [type, type || 'All types']);
  const half = [styles.date, { flexBasis: DATE_FIELD_WIDTH * useTextScale() }];

  return (
    <Column gap={4}>
      <ChipGroup scroll role="radiogroup" label="Period">
        {Object.entries(usualPeriods(today, since)).map(([name, period]) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            chosen={period.from === filter?.from && period.to === filter.to}
            onPress={() => change(rangeValues(period))}
          />
        ))}
      </ChipGroup>
      <Row wrap gap={10} style={styles.dates}>
        <View style={half}>
          <DateField name="from" label="From" />
        </View>
        <View style={half}>
          <DateField future name="to" label="To" />
        </View>
      </Row>
      <Choice
        scroll
        label="Procedure type"
        names={Object.fromEntries(typeNames)}
        value={values.type}
        onChange={type => change({ type })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ dates: { alignItems: 'flex-start' }, date: { flexGrow: 1, flexShrink: 1 } });
