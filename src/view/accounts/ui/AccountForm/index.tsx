import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, type ReactNode, type Ref, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  Banner,
  Button,
  DiscardGuard,
  type DiscardGuardHandle,
  ErrorBanner,
  FormScreen,
  FormTextField,
  useSchemaValidator,
} from '~/shared/ui';
import { accountFormSchema, type AccountFormValues } from '../../lib/accountForm';
import { SameNameHint } from './SameNameHint';

interface AccountFormProps {
  title: string;
  accountId: string;
  initialValues: AccountFormValues;
  onSubmit(values: AccountFormValues): void;
  submission: { isPending: boolean; error: unknown };
  /** Disables Save, and is shown above the fields. */
  disabledReason?: string;
  guardRef: Ref<DiscardGuardHandle>;
  /** Shown under the fields. */
  children?: ReactNode;
}

export function AccountForm({
  title,
  accountId,
  initialValues,
  onSubmit,
  submission,
  disabledReason,
  guardRef,
  children,
}: AccountFormProps): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const phoneRef = useRef<TextInput>(null);
  const validate = useSchemaValidator(accountFormSchema);
  const formik = useFormik({ initialValues, validate, onSubmit });

  return (
    <FormikProvider value={formik}>
      <FormScreen
        title={title}
        footer={
          <>
            <ErrorBanner error={submission.error} />
            <Button
              label={t('common:actions.save')}
              isLoading={submission.isPending}
              isDisabled={!!disabledReason}
              onPress={formik.submitForm}
            />
          </>
        }>
        {!!disabledReason && (
          <Banner variant="info" icon="cloud-offline-outline" message={disabledReason} />
        )}
        <FormTextField
          name="name"
          label={t('form.name')}
          autoFocus={initialValues.name === ''}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => phoneRef.current?.focus()}
        />
        <SameNameHint name={formik.values.name} accountId={accountId} />
        <FormTextField
          ref={phoneRef}
          name="phone"
          label={t('form.phone')}
          placeholder={t('form.optional')}
          inputMode="tel"
          style={{ writingDirection: 'ltr' }}
        />
        <FormTextField
          name="idNumber"
          label={t('form.idNumber')}
          placeholder={t('form.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          name="note"
          label={t('form.note')}
          placeholder={t('form.optional')}
          hint={t('form.noteHint')}
          multiline
        />
        {children}
      </FormScreen>
      <DiscardGuard ref={guardRef} isDirty={formik.dirty} />
    </FormikProvider>
  );
}
