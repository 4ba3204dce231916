import type { ReactElement, ReactNode } from 'react';
import { Field } from './Field';
import { Input, type InputProps } from './Input';
import { useFormField } from './useFormField';

export interface TextFieldProps extends InputProps {
  /** The Formik field. */
  name: string;
  label: string;
  hint?: string;
  /** Shortcuts, shown under the box. */
  children?: ReactNode;
}

export function TextField({ name, label, hint, children, ...rest }: TextFieldProps): ReactElement {
  const { value, error, setValue, touch } = useFormField<string>(name);
  return (
    <Field label={label} hint={hint} error={error}>
      <Input aria-label={label} value={value} invalid={!!error} onChangeText={setValue} onBlur={touch} {...rest} />
      {children}
    </Field>
  );
}
