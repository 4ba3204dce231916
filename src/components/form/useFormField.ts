import { useField, useFormikContext } from 'formik';

export interface FormField<Value> {
  value: Value;
  error: string | undefined;
  setValue: (value: Value) => void;
  touch: () => void;
}

/** One Formik field. Its error shows after a refused save, or once the user has typed something and moved on. */
export function useFormField<Value>(name: string): FormField<Value> {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<Value>(name);
  const { submitCount } = useFormikContext();
  const due = submitCount > 0 || (touched && value !== '');
  return {
    value,
    error: due && typeof error === 'string' ? error : undefined,
    setValue: next => void setValue(next),
    // Every change is validated already. Validating here would use the values from before a same-tick change.
    touch: () => void setTouched(true, false),
  };
}
