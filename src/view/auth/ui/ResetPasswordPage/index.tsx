import { router } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  NewPasswordField,
  newPasswordSchema,
  oneTimeCodeSchema,
  useResetPassword,
} from '~/entity/auth';
import { showToast, useSchemaValidator } from '~/shared/ui';
import { CodeFormScreen } from '../CodeFormScreen';

const schema = z.object({ oneTimeCode: oneTimeCodeSchema, password: newPasswordSchema });

export function ResetPasswordPage({ code = '' }: { code?: string }): ReactElement {
  const { t } = useTranslation('auth');
  const { mutate: resetPassword, isPending, error } = useResetPassword();

  function returnToSignIn(): void {
    showToast(t('resetPassword.done'));
    router.dismissTo('/sign-in');
  }

  const formik = useFormik({
    initialValues: { oneTimeCode: code, password: '' },
    validate: useSchemaValidator(schema),
    onSubmit: (values) => {
      if (!isPending) resetPassword(schema.parse(values), { onSuccess: returnToSignIn });
    },
  });

  return (
    <FormikProvider value={formik}>
      <CodeFormScreen purpose="resetPassword" isPending={isPending} error={error}>
        <NewPasswordField name="password" label={t('fields.newPassword')} />
      </CodeFormScreen>
    </FormikProvider>
  );
}
