import type { ReactElement } from 'react';
import { MAX_LINE_CHARS } from '../data/limits';
import { RoundButton } from './Button';
import { Input } from './form/Input';
import { Icon } from './Icon';

interface Props {
  value: string;
  placeholder: string;
  onChange: (text: string) => void;
}

export function SearchField({ value, placeholder, onChange }: Props): ReactElement {
  return (
    <Input
      aria-label="Search"
      value={value}
      placeholder={placeholder}
      onChangeText={onChange}
      maxLength={MAX_LINE_CHARS}
      autoCapitalize="none"
      enterKeyHint="search"
      before={<Icon name="search" size={18} tone="quiet" />}
      after={value ? <RoundButton kind="quiet" icon="close" label="Clear" onPress={() => onChange('')} /> : null}
    />
  );
}
