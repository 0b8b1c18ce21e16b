import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { z } from 'zod';
import {
  NewPasswordField,
  newPasswordSchema,
  oneTimeCodeSchema,
  useAcceptInvitation,
} from '~/entity/auth';
import { TEXT_LIMITS } from '~/shared/api';
import { FormTextField, useSchemaValidator } from '~/shared/ui';
import { CodeFormScreen } from '../CodeFormScreen';

const schema = z.object({
  oneTimeCode: oneTimeCodeSchema,
  displayName: z.string().trim().min(1).max(TEXT_LIMITS.name),
  password: newPasswordSchema,
});

export function AcceptInvitationPage({ code = '' }: { code?: string }): ReactElement {
  const { t } = useTranslation('auth');
  const passwordRef = useRef<TextInput>(null);
  const { mutate: acceptInvitation, isPending, error } = useAcceptInvitation();
  const formik = useFormik({
    initialValues: { oneTimeCode: code, displayName: '', password: '' },
    validate: useSchemaValidator(schema),
    onSubmit: (values) => {
      if (!isPending) acceptInvitation(schema.parse(values));
    },
  });

  return (
    <FormikProvider value={formik}>
      <CodeFormScreen purpose="invitation" isPending={isPending} error={error}>
        <FormTextField
          name="displayName"
          label={t('invitation.name')}
          hint={t('invitation.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <NewPasswordField ref={passwordRef} name="password" label={t('fields.password')} />
      </CodeFormScreen>
    </FormikProvider>
  );
}
