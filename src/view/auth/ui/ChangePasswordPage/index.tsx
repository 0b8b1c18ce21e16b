import { router } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { z } from 'zod';
import {
  NewPasswordField,
  newPasswordSchema,
  passwordSchema,
  useChangePassword,
} from '~/entity/auth';
import { hasErrorCode } from '~/shared/api';
import {
  DiscardGuard,
  type DiscardGuardHandle,
  FormScreen,
  FormTextField,
  showToast,
  Text,
  useSchemaValidator,
} from '~/shared/ui';
import { OfflineNotice } from '~/widget/offlineNotice';
import { SubmitFooter } from '../SubmitFooter';

const schema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

function isWrongPassword(error: unknown): boolean {
  return hasErrorCode(error, 'invalid_credentials');
}

export function ChangePasswordPage(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const guardRef = useRef<DiscardGuardHandle>(null);
  const newPasswordRef = useRef<TextInput>(null);
  const { mutate: changePassword, isPending, error } = useChangePassword();
  const formik = useFormik({
    initialValues: { currentPassword: '', newPassword: '' },
    validate: useSchemaValidator(schema),
    onSubmit: (values, { setFieldError }) => {
      if (isPending) return;
      changePassword(values, {
        onSuccess: () => {
          guardRef.current?.allowExit();
          showToast(t('changePassword.done'));
          router.back();
        },
        onError: (refusal) => {
          if (isWrongPassword(refusal)) {
            setFieldError('currentPassword', t('changePassword.wrongPassword'));
          }
        },
      });
    },
  });

  return (
    <FormikProvider value={formik}>
      <FormScreen
        title={t('changePassword.title')}
        footer={
          <SubmitFooter
            label={t('common:actions.save')}
            isPending={isPending}
            error={isWrongPassword(error) ? null : error}
          />
        }>
        <OfflineNotice />
        <Text color="muted">{t('changePassword.introduction')}</Text>
        <FormTextField
          name="currentPassword"
          label={t('fields.currentPassword')}
          isPassword
          autoFocus
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
        <NewPasswordField ref={newPasswordRef} name="newPassword" label={t('fields.newPassword')} />
      </FormScreen>
      <DiscardGuard ref={guardRef} isDirty={formik.dirty} />
    </FormikProvider>
  );
}
