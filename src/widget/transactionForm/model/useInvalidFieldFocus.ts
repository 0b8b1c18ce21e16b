import { useFormikContext } from 'formik';
import { type RefObject, useEffect, useEffectEvent } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import type { FormValues } from './formValues';

type InputEntry = [name: keyof FormValues, ref: RefObject<TextInput | null>];

/**
 * After a rejected Save, focuses the first invalid field of `inputs`, which scrolls its error out
 * from under the keyboard. For an error in any other field it dismisses the keyboard.
 */
export function useInvalidFieldFocus(inputs: InputEntry[]): void {
  const { errors, submitCount, isSubmitting } = useFormikContext<FormValues>();

  const focusInvalidField = useEffectEvent(() => {
    const [, inputRef] = inputs.find(([name]) => errors[name]) ?? [];
    if (inputRef) inputRef.current?.focus();
    else Keyboard.dismiss();
  });

  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focusInvalidField();
  }, [submitCount, isSubmitting]);
}
