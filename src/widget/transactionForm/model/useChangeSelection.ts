import { useFormikContext } from 'formik';
import { useCallback } from 'react';
import { useProfile } from '~/shared/session';
import { applySelection } from '../lib/applySelection';
import type { FormValues, Selection } from './formValues';

export type ChangeSelection = (changes: Partial<Selection>) => void;

/** A change may empty these fields, which then have no error to show yet. */
const DEPENDENT_FIELDS = ['rate', 'commissionValue'];

/** The only way in which the form's type and currencies change. */
export function useChangeSelection(): ChangeSelection {
  const { setFieldTouched, setValues } = useFormikContext<FormValues>();
  const { defaultCommissions } = useProfile().business;

  return useCallback(
    (changes) => {
      DEPENDENT_FIELDS.forEach((name) => void setFieldTouched(name, false, false));
      void setValues((values) => applySelection(values, changes, defaultCommissions));
    },
    [defaultCommissions, setFieldTouched, setValues]
  );
}
