import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import type { Patient } from '../../types/records';
import { suggestFamilyHistory } from '../../utils/family/kinship';
import type { PatientValues } from '../../utils/patientForm';

const SOURCE = 'From your family’s records';

export function FamilyHistoryField({ relatives }: { relatives: Patient[] }): ReactElement {
  const { values, setFieldValue } = useFormikContext<PatientValues>();
  const lines = suggestFamilyHistory(values, relatives);
  const add = (line: string): void =>
    void setFieldValue('familyHistory', `${values.familyHistory.trim()}\n${line}`.trim());
  return (
    <TextField name="familyHistory" label="Family history" multiline>
      {lines.length > 0 && (
        <>
          <Text variant="caption">{SOURCE}</Text>
          <ChipGroup label={SOURCE}>
            {lines.map(line => (
              <Chip key={line} icon="add" label={line} onPress={() => add(line)} />
            ))}
          </ChipGroup>
        </>
      )}
    </TextField>
  );
}
