import type { ReactElement } from 'react';
import { Choice } from '../Choice';
import { Field } from './Field';
import { useFormField } from './useFormField';

interface Props {
  name: string;
  label: string;
  names: Record<string, string>;
  /** A second tap takes the choice back, leaving null. */
  optional?: boolean;
}

export function ChoiceField({ name, label, names, optional }: Props): ReactElement {
  const { value, error, setValue } = useFormField<string | null>(name);
  const choose = (option: string): void => setValue(optional && option === value ? null : option);
  return (
    <Field label={label} error={error}>
      <Choice label={label} names={names} value={value} onChange={choose} />
    </Field>
  );
}
