import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BusinessFormScreen } from '../BusinessFormScreen';
import { DetailFields } from '../DetailFields';

export function BusinessDetailsPage(): ReactElement {
  const { t } = useTranslation('business');
  return (
    <BusinessFormScreen
      title={t('detailsTitle')}
      buildPatch={({ name, timeZone }) => ({ name, timeZone })}>
      <DetailFields />
    </BusinessFormScreen>
  );
}
