import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';
import type { Medication } from '../../types/records';
import { suggestDrugs, type DrugSuggestion } from '../../utils/treatment/drugSearch';
import type { MedicationValues } from '../../utils/treatment/medicationForm';

/** The drug's name, with suggestions. `replaced` is the medicine whose dose the form started with. */
export function DrugField({ replaced }: { replaced?: Medication }): ReactElement {
  const { values, setValues } = useFormikContext<MedicationValues>();
  const suggestions = suggestDrugs(values.name);
  const settled = suggestions.some(({ name }) => name === values.name);

  function setDrug({ name, route }: DrugSuggestion): void {
    // One drug's dose must not pass to another unnoticed.
    const regimen = values.name === replaced?.name && {
      ...(values.dose === replaced.dose && { dose: '' }),
      ...(values.frequency === replaced.frequency && { frequency: '' }),
    };
    void setValues(current => ({ ...current, ...regimen, name, route: route ?? current.route }));
  }

  function pick(suggestion: DrugSuggestion): void {
    setDrug(suggestion);
    Keyboard.dismiss();
  }

  return (
    <TextField
      name="name"
      label="Drug name"
      placeholder="Generic or brand"
      onChangeText={name => setDrug({ name, route: null })}
    >
      {suggestions.length > 0 && !settled && (
        <ChipGroup label="Suggestions">
          {suggestions.map(suggestion => (
            <Chip key={suggestion.name} label={suggestion.name} onPress={() => pick(suggestion)} />
          ))}
        </ChipGroup>
      )}
    </TextField>
  );
}
