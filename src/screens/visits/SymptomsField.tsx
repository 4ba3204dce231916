import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { RoundButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Field } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { useFormField } from '../../components/form/useFormField';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { EYE_NAMES } from '../../data/labels';
import { MAX_LINE_CHARS } from '../../data/limits';
import { SYMPTOMS } from '../../data/terms';
import { spelledAsIn } from '../../utils/text';
import type { SymptomValues, VisitValues } from '../../utils/visits/visitValues';

const SEVERITIES = Object.fromEntries(Array.from({ length: 11 }, (_, level) => [level, String(level)]));
const SHOWN_AT_FIRST = 5;

/** A chip adds a symptom each time, since the two eyes may have the same one with different severity. */
export function SymptomsField({ onFocus }: { onFocus: () => void }): ReactElement {
  const { values, setValues } = useFormikContext<VisitValues>();
  const { value: symptoms, error, setValue } = useFormField<SymptomValues[]>('symptoms');
  const [expanded, setExpanded] = useState(false);
  const showsAll = expanded || !!values.otherSymptom;
  const withSymptom = (name: string): SymptomValues[] => [...symptoms, { name, eye: null, severity: null }];
  const typed = spelledAsIn(SYMPTOMS, values.otherSymptom);
  function addTyped(): void {
    if (typed && typed.length <= MAX_LINE_CHARS)
      void setValues({ ...values, symptoms: withSymptom(typed), otherSymptom: '' });
  }

  return (
    <Field label="Symptoms" error={error}>
      <ChipGroup label="Symptoms">
        {SYMPTOMS.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map(name => (
          <Chip key={name} icon="add" label={name} onPress={() => setValue(withSymptom(name))} />
        ))}
        {!showsAll && (
          <Chip icon="chevron-down" label="More" spoken="More symptoms" onPress={() => setExpanded(true)} />
        )}
      </ChipGroup>
      {showsAll && (
        <TextField
          name="otherSymptom"
          label="Other symptom"
          onFocus={onFocus}
          onSubmitEditing={addTyped}
          after={typed ? <RoundButton kind="quiet" icon="add" label={`Add ${typed}`} onPress={addTyped} /> : null}
        />
      )}
      {symptoms.map(({ name }, index) => (
        <Card key={index} role="group" aria-label={name}>
          <Row>
            <Column fill>
              <Text variant="name">{name}</Text>
            </Column>
            <RoundButton
              kind="quiet"
              icon="close"
              label={`Remove ${name}`}
              onPress={() => setValue(symptoms.filter((_, other) => other !== index))}
            />
          </Row>
          <ChoiceField name={`symptoms.${index}.eye`} label="Eye" names={EYE_NAMES} />
          <ChoiceField name={`symptoms.${index}.severity`} label="Severity, from 0 to 10" names={SEVERITIES} />
        </Card>
      ))}
    </Field>
  );
}
