import { router } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateBusiness } from '~/entity/business';
import type { ApiSchemas } from '~/shared/api';
import { useProfile } from '~/shared/session';
import {
  Button,
  DiscardGuard,
  type DiscardGuardHandle,
  ErrorBanner,
  FormScreen,
  showToast,
  useSchemaValidator,
} from '~/shared/ui';
import { OfflineNotice } from '~/widget/offlineNotice';
import { type BusinessValues, useBusinessSchema } from '../../model/useBusinessSchema';

interface BusinessFormScreenProps {
  title: string;
  /** Picks the values that `children` edit, so that saving overwrites no other setting. */
  buildPatch(values: BusinessValues): ApiSchemas['BusinessPatch'];
  children: ReactNode;
}

export function BusinessFormScreen({
  title,
  buildPatch,
  children,
}: BusinessFormScreenProps): ReactElement {
  const { t } = useTranslation(['business', 'common']);
  const { business } = useProfile();
  const schema = useBusinessSchema();
  const guardRef = useRef<DiscardGuardHandle>(null);
  const { mutate: updateBusiness, isPending, error } = useUpdateBusiness();
  const formik = useFormik<BusinessValues>({
    initialValues: business,
    validate: useSchemaValidator(schema),
    onSubmit: (values) =>
      updateBusiness(buildPatch(schema.parse(values)), {
        onSuccess: () => {
          guardRef.current?.allowExit();
          showToast(t('saved'));
          router.back();
        },
      }),
  });

  return (
    <FormikProvider value={formik}>
      <FormScreen
        title={title}
        footer={
          <>
            <ErrorBanner error={error} />
            <Button
              label={t('common:actions.save')}
              isLoading={isPending}
              onPress={formik.submitForm}
            />
          </>
        }>
        <OfflineNotice />
        {children}
      </FormScreen>
      <DiscardGuard ref={guardRef} isDirty={formik.dirty} />
    </FormikProvider>
  );
}
