import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EmailField, emailSchema } from '~/entity/auth';
import { useInviteStaffMember } from '~/entity/staff';
import { hasErrorCode } from '~/shared/api';
import { Button, ErrorBanner, Sheet, showToast, Text, useSchemaValidator } from '~/shared/ui';

const schema = z.object({ email: emailSchema });

function isAlreadyMember(error: unknown): boolean {
  return hasErrorCode(error, 'email_in_use');
}

export function InviteSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('staff');
  const { mutate: inviteMember, isPending, error } = useInviteStaffMember();
  const formik = useFormik({
    initialValues: { email: '' },
    validate: useSchemaValidator(schema),
    onSubmit: (values, { setFieldError }) => {
      if (isPending) return;
      inviteMember(schema.parse(values).email, {
        onSuccess: () => {
          showToast(t('invite.done'));
          onClose();
        },
        onError: (refusal) => {
          if (isAlreadyMember(refusal)) setFieldError('email', t('invite.alreadyMember'));
        },
      });
    },
  });

  return (
    <FormikProvider value={formik}>
      <Sheet
        isOpen
        title={t('invite.title')}
        isDismissible={!isPending}
        onClose={onClose}
        footer={
          <Button label={t('invite.submit')} isLoading={isPending} onPress={formik.submitForm} />
        }>
        <Text color="muted">{t('invite.introduction')}</Text>
        <EmailField
          autoFocus
          autoComplete="off"
          returnKeyType="send"
          onSubmitEditing={formik.submitForm}
        />
        {!isAlreadyMember(error) && <ErrorBanner error={error} />}
      </Sheet>
    </FormikProvider>
  );
}
