import { useState, type ReactElement } from 'react';
import { listOfTags, tagsOf, type Tags } from '../../utils/tags';
import { RoundButton } from '../Button';
import { Chip, ChipGroup } from '../Chip';
import { Field } from './Field';
import { Input } from './Input';
import { useFormField } from './useFormField';

interface Props {
  name: string;
  label: string;
  /** Names the free-text box, as in "Other diagnosis". */
  otherLabel: string;
  options: readonly string[];
  /** How many options show before "More"; all of them unless given. */
  shownAtFirst?: number;
}

/** Any number of suggestions, and the user's own words. */
export function TagsField({ name, label, otherLabel, options, shownAtFirst }: Props): ReactElement {
  const { value, error, setValue } = useFormField<Tags>(name);
  const [count, setCount] = useState(shownAtFirst ?? options.length);
  const { chosen, typed } = value;
  const addTyped = (): void => setValue(tagsOf(listOfTags(value, options)));
  const toggle = (tag: string): void =>
    setValue({ typed, chosen: chosen.includes(tag) ? chosen.filter(other => other !== tag) : [...chosen, tag] });

  return (
    <Field label={label} error={error}>
      <ChipGroup label={label}>
        {[...new Set([...options.slice(0, count), ...chosen])].map(tag => (
          <Chip key={tag} role="checkbox" label={tag} chosen={chosen.includes(tag)} onPress={() => toggle(tag)} />
        ))}
        {count < options.length && (
          <Chip
            label="More"
            spoken={`More ${label.toLowerCase()}`}
            icon="chevron-down"
            onPress={() => setCount(options.length)}
          />
        )}
      </ChipGroup>
      <Input
        aria-label={otherLabel}
        placeholder={otherLabel}
        value={typed}
        invalid={!!error}
        onChangeText={text => setValue({ chosen, typed: text })}
        onSubmitEditing={addTyped}
        after={typed.trim() ? <RoundButton kind="quiet" icon="add" label={`Add ${typed}`} onPress={addTyped} /> : null}
      />
    </Field>
  );
}
