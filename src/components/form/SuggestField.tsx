import { useState, type ReactElement } from 'react';
import { fold, sameText } from '../../utils/text';
import { Chip, ChipGroup } from '../Chip';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

interface Props extends TextFieldProps {
  options: readonly string[];
  /** How many options show before "More"; all of them unless given. Those that match the typed text always show. */
  shownAtFirst?: number;
}

/** One line of free text, with chips that fill it. */
export function SuggestField({ options, shownAtFirst, ...rest }: Props): ReactElement {
  const { value, setValue } = useFormField<string>(rest.name);
  const [count, setCount] = useState(shownAtFirst ?? options.length);
  const typed = fold(value);
  const shown = options.filter((option, index) => index < count || (typed && fold(option).includes(typed)));
  return (
    <TextField {...rest}>
      <ChipGroup label="Suggestions">
        {shown.map(option => {
          const chosen = sameText(option, value);
          return <Chip key={option} role="radio" label={option} chosen={chosen} onPress={() => setValue(option)} />;
        })}
        {count < options.length && <Chip label="More" icon="chevron-down" onPress={() => setCount(options.length)} />}
      </ChipGroup>
    </TextField>
  );
}
