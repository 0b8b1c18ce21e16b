import { useField } from 'formik';

interface FormikInputProps {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onBlur(): void;
}

/** `Props` with a Formik field's `name` in place of the props that Formik supplies. */
export type FormikBoundProps<Props> = Omit<Props, keyof FormikInputProps> & { name: string };

export function useFormikInput(name: string): FormikInputProps {
  const [{ value }, { error, touched, initialValue }, { setValue, setTouched }] =
    useField<string>(name);

  return {
    value,
    error: touched ? error : undefined,
    onChangeText: (text) => void setValue(text),
    onBlur: () => {
      // An unedited field reports its error on submit only. `setValue` has already validated.
      if (value !== initialValue) void setTouched(true, false);
    },
  };
}
