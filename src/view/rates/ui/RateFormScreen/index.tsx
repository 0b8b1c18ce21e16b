import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { FormikProvider, type FormikValues, useFormik } from 'formik';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  Banner,
  Button,
  ConfirmSheet,
  DiscardGuard,
  type DiscardGuardHandle,
  ErrorBanner,
  FormScreen,
  showToast,
  Text,
  useSchemaValidator,
} from '~/shared/ui';
import { OfflineNotice } from '~/widget/offlineNotice';

interface RateFormScreenProps<Values> {
  title: string;
  initialValues: Values;
  schema: z.ZodType<Values>;
  /** Unless the result is empty, Save shows it and asks for confirmation. */
  getWarning?(values: Values): string;
  onSave(values: Values): Promise<unknown>;
  /** Hides Save until the form is edited. */
  isInitiallyEmpty?: boolean;
  children: ReactNode;
}

/** The form around both rate screens: validation, Save, and the offline and error states. */
export function RateFormScreen<Values extends FormikValues>({
  title,
  initialValues,
  schema,
  getWarning,
  onSave,
  isInitiallyEmpty = false,
  children,
}: RateFormScreenProps<Values>): ReactElement {
  const { t } = useTranslation(['rates', 'common']);
  const guardRef = useRef<DiscardGuardHandle>(null);
  const [warning, setWarning] = useState('');
  const [isDirty, setIsDirty] = useState(false);

  function closeForm(): void {
    showToast(t('saved'));
    // The ref is null if the owner left the screen during a slow save.
    if (!guardRef.current) return;
    guardRef.current.allowExit();
    router.back();
  }

  const saveMutation = useMutation({
    mutationFn: (values: Values) => onSave(schema.parse(values)),
    onSuccess: closeForm,
  });
  const formik = useFormik({
    initialValues,
    // Newer rates from the server replace the form's values only while those are unedited.
    enableReinitialize: !isDirty,
    validate: useSchemaValidator(schema),
    onSubmit: (values) => {
      const message = getWarning?.(schema.parse(values));
      if (message) setWarning(message);
      else saveMutation.mutate(values);
    },
  });
  if (isDirty !== formik.dirty) setIsDirty(formik.dirty);

  return (
    <FormikProvider value={formik}>
      <FormScreen
        title={title}
        footer={
          (isDirty || !isInitiallyEmpty) && (
            <>
              <ErrorBanner error={saveMutation.error} />
              {/* The invalid field can be outside the viewport. */}
              {formik.submitCount > 0 && !formik.isValid && (
                <Text size="caption" color="danger" align="center">
                  {t('validation.summary')}
                </Text>
              )}
              <Button
                label={t('common:actions.save')}
                isLoading={saveMutation.isPending}
                onPress={formik.submitForm}
              />
            </>
          )
        }>
        <OfflineNotice message={t('offline')} />
        {children}
      </FormScreen>
      <ConfirmSheet
        isOpen={warning !== ''}
        isDestructive
        title={title}
        confirmLabel={t('common:actions.save')}
        cancelLabel={t('common:discard.keepEditing')}
        onClose={() => setWarning('')}
        onConfirm={() => {
          setWarning('');
          saveMutation.mutate(formik.values);
        }}>
        <Banner variant="warning" message={warning} />
      </ConfirmSheet>
      <DiscardGuard ref={guardRef} isDirty={isDirty} />
    </FormikProvider>
  );
}
