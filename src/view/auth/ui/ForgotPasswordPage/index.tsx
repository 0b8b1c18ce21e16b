import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EmailField, emailSchema, useRequestPasswordReset } from '~/entity/auth';
import { FormScreen, Text, useSchemaValidator } from '~/shared/ui';
import { CloseButton } from '../CloseButton';
import { SubmitFooter } from '../SubmitFooter';
import { MailSentPage } from './MailSentPage';

const schema = z.object({ email: emailSchema });

export function ForgotPasswordPage(): ReactElement {
  const { t } = useTranslation('auth');
  const request = useRequestPasswordReset();
  const { isPending, error } = request;
  const formik = useFormik({
    initialValues: { email: '' },
    validate: useSchemaValidator(schema),
    onSubmit: (values) => {
      if (!isPending) request.mutate(schema.parse(values));
    },
  });

  if (request.isSuccess) {
    return <MailSentPage email={request.variables.email} onRetry={request.reset} />;
  }
  return (
    <FormikProvider value={formik}>
      <FormScreen
        title={t('forgotPassword.title')}
        hasBackButton={false}
        actions={<CloseButton />}
        footer={
          <SubmitFooter label={t('forgotPassword.submit')} isPending={isPending} error={error} />
        }>
        <Text color="muted">{t('forgotPassword.introduction')}</Text>
        <EmailField autoFocus returnKeyType="send" onSubmitEditing={formik.submitForm} />
      </FormScreen>
    </FormikProvider>
  );
}
