import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateBusiness } from '~/entity/business';
import type { ApiSchemas } from '~/shared/api';
import { useProfile } from '~/shared/session';
import { Button, ErrorBanner, Sheet, useSchemaValidator } from '~/shared/ui';
import { useCommissionSchema } from '../../model/useCommissionSchema';
import { CommissionFields, type CommissionValues } from './CommissionFields';

interface CommissionSheetProps {
  type: ApiSchemas['TransactionType'];
  onClose(): void;
}

export function CommissionSheet({ type, onClose }: CommissionSheetProps): ReactElement {
  const { t } = useTranslation(['business', 'common']);
  const { defaultCommissions, mainCurrency } = useProfile().business;
  const schema = useCommissionSchema();
  const { mutate: updateBusiness, isPending, error } = useUpdateBusiness();
  const saved = defaultCommissions.find((commission) => commission.type === type);
  const formik = useFormik<CommissionValues>({
    initialValues: {
      commissionType: saved?.commissionType ?? 'none',
      commissionValue: saved?.commissionValue ?? '',
      currency: saved?.currency ?? mainCurrency,
    },
    validate: useSchemaValidator(schema),
    onSubmit: (values) => {
      const commission = schema.parse(values);
      const others = defaultCommissions.filter((other) => other !== saved);
      updateBusiness(
        { defaultCommissions: commission ? [...others, { type, ...commission }] : others },
        { onSuccess: onClose }
      );
    },
  });

  return (
    <FormikProvider value={formik}>
      <Sheet
        isOpen
        title={t(`commissions.titles.${type}`)}
        isDismissible={!isPending}
        onClose={onClose}
        footer={
          <Button
            label={t('common:actions.save')}
            isLoading={isPending}
            onPress={formik.submitForm}
          />
        }>
        <CommissionFields />
        <ErrorBanner error={error} />
      </Sheet>
    </FormikProvider>
  );
}
