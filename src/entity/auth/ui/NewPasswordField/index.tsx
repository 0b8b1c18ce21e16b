import { useFormikContext } from 'formik';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '~/shared/ui';
import { MIN_PASSWORD_LENGTH } from '../../lib/credentialSchemas';

/** A form's last field: its return key submits. */
export function NewPasswordField(fieldProps: ComponentProps<typeof FormTextField>): ReactElement {
  const { t } = useTranslation('auth');
  const { submitForm } = useFormikContext();
  return (
    <FormTextField
      isPassword
      hint={t('fields.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      returnKeyType="go"
      onSubmitEditing={submitForm}
      {...fieldProps}
    />
  );
}
