import { useFormikContext } from 'formik';
import { useProfile } from '~/shared/session';
import { applySelection } from '../lib/applySelection';
import type { FormValues, Selection } from './formValues';

/** The only way in which the form's type and currencies change. */
export function useChangeSelection(): (changes: Partial<Selection>) => void {
  const { touched, setTouched, setValues } = useFormikContext<FormValues>();
  const { defaultCommissions } = useProfile().business;

  return (changes) => {
    // A field that the change empties or reveals has no error to show yet.
    void setTouched({ amount: touched.amount }, false);
    void setValues((values) => applySelection(values, changes, defaultCommissions));
  };
}
