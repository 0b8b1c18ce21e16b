import { FormikProvider, useFormik } from 'formik';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateBusiness } from '~/entity/business';
import type { ApiClient } from '~/shared/api';
import { useDevice } from '~/shared/device';
import { Button, ErrorBanner, FormScreen, showToast, Text, useSchemaValidator } from '~/shared/ui';
import { getSetupDefaults } from '../../lib/getSetupDefaults';
import { useBusinessSchema } from '../../model/useBusinessSchema';
import { CurrencyFields } from '../CurrencyFields';
import { DetailFields } from '../DetailFields';

interface SetupFormProps {
  api: ApiClient;
  currencyCodes: string[];
  header: Omit<ComponentProps<typeof FormScreen>, 'children'>;
}

export function SetupForm({ api, currencyCodes, header }: SetupFormProps): ReactElement {
  const { t } = useTranslation('business');
  const { localization } = useDevice();
  const schema = useBusinessSchema();
  const [initialValues] = useState(() => getSetupDefaults(localization, currencyCodes));
  const setup = useCreateBusiness(api, (outcome) => {
    if (outcome === 'already_exists') showToast(t('setup.alreadyExists'), 'info');
  });
  const formik = useFormik({
    initialValues,
    validate: useSchemaValidator(schema),
    onSubmit: (values) => setup.mutate(schema.parse(values)),
  });

  return (
    <FormikProvider value={formik}>
      <FormScreen
        {...header}
        footer={
          <>
            <ErrorBanner error={setup.error} onRetry={formik.submitForm} />
            <Button
              label={t('setup.submit')}
              isLoading={setup.isPending}
              onPress={formik.submitForm}
            />
          </>
        }>
        <Text color="muted">{t('setup.introduction')}</Text>
        <DetailFields />
        <CurrencyFields codes={currencyCodes} />
      </FormScreen>
    </FormikProvider>
  );
}
