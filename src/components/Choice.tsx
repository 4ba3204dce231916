import type { ReactElement } from 'react';
import { Chip, ChipGroup } from './Chip';

interface Props<Value extends string> {
  label: string;
  /** Each value's visible name, in the order shown. */
  names: Partial<Record<Value, string>>;
  value: Value | null;
  onChange: (value: Value) => void;
  scroll?: boolean;
}

/** Chips of which one is chosen. */
export function Choice<Value extends string>({ label, names, value, onChange, scroll }: Props<Value>): ReactElement {
  return (
    <ChipGroup role="radiogroup" label={label} scroll={scroll}>
      {(Object.entries(names) as [Value, string][]).map(([option, name]) => (
        <Chip key={option} role="radio" label={name} chosen={option === value} onPress={() => onChange(option)} />
      ))}
    </ChipGroup>
  );
}
