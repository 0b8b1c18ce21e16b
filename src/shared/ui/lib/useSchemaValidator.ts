import { type FormikErrors, getIn, setIn } from 'formik';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

function translateIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.input === '' || issue.input === null || issue.input === undefined) {
    return t('validation.required');
  }
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return t('validation.tooShort', { min: String(issue.minimum) });
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return t('validation.tooLong', { max: String(issue.maximum) });
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return t('validation.invalidEmail');
  }
  return t('validation.invalid');
}

/**
 * Returns Formik's `validate` for `schema`, with the first issue of each field. A check with no
 * message of its own gets a generic one in the interface language.
 */
export function useSchemaValidator(
  schema: z.ZodType
): <Values>(values: Values) => FormikErrors<Values> {
  const { t } = useTranslation();

  return (values) => {
    const result = schema.safeParse(values, { error: (issue) => translateIssue(issue, t) });
    let errors = {};
    for (const issue of result.error?.issues ?? []) {
      const fieldName = issue.path.join('.');
      if (!getIn(errors, fieldName)) errors = setIn(errors, fieldName, issue.message);
    }
    return errors;
  };
}
