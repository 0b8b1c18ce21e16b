import { FormikProvider, useFormik } from 'formik';
import type { ComponentProps, ReactElement } from 'react';
import { z } from 'zod';
import { TEXT_LIMITS } from '~/shared/api';
import { ConfirmSheet, useSchemaValidator } from '~/shared/ui';

interface ReasonSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'isOpen' | 'onConfirm'
> {
  /** Replaces the standard message for an empty field. */
  requiredMessage?: string;
  onConfirm(reason: string): void;
}

/** Confirms a destructive action. `children` must include a `FormTextField` named "reason". */
export function ReasonSheet({
  requiredMessage,
  onConfirm,
  ...sheetProps
}: ReasonSheetProps): ReactElement {
  const schema = z.object({
    reason: z.string().trim().min(1, requiredMessage).max(TEXT_LIMITS.reason),
  });
  const formik = useFormik({
    initialValues: { reason: '' },
    validate: useSchemaValidator(schema),
    onSubmit: (values) => onConfirm(schema.parse(values).reason),
  });

  return (
    <FormikProvider value={formik}>
      <ConfirmSheet isOpen isDestructive {...sheetProps} onConfirm={formik.submitForm} />
    </FormikProvider>
  );
}
