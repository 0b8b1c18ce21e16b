import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getTimeZoneCity } from '~/entity/business';
import { getAccessStatus, useStaff } from '~/entity/staff';
import { isolateText, useLanguage } from '~/shared/i18n';
import { useProfile } from '~/shared/session';
import { Icon, RowGroup } from '~/shared/ui';
import { LinkRow } from '../LinkRow';

export function OwnerSections(): ReactElement {
  const { t } = useTranslation(['settings', 'business', 'rates', 'staff']);
  const language = useLanguage();
  const { business } = useProfile();
  const hasDelayedInvitation = useStaff().data?.some(
    (member) => getAccessStatus(member) === 'delayed'
  );

  return (
    <>
      <RowGroup title={t('sections.pricing')}>
        <LinkRow href="/pair-rates" icon="swap-horizontal" label={t('rates:pairs.title')} />
        <LinkRow href="/rates" icon="calculator-outline" label={t('rates:snapshot.title')} />
        <LinkRow
          href="/settings/commissions"
          icon="pricetag-outline"
          label={t('business:commissions.title')}
        />
      </RowGroup>
      <RowGroup title={t('sections.business')}>
        <LinkRow
          href="/settings/business"
          icon="storefront-outline"
          label={t('business:detailsTitle')}
          description={`${isolateText(business.name)} · ${getTimeZoneCity(business.timeZone, language)}`}
        />
        <LinkRow
          href="/settings/currencies"
          icon="cash-outline"
          label={t('business:currencies.title')}
          description={t('currencySummary', {
            mainCurrency: business.mainCurrency,
            activeCount: business.currencies.length,
          })}
        />
        <LinkRow
          href="/settings/staff"
          icon="people-outline"
          label={t('staff:title')}
          description={hasDelayedInvitation ? t('delayedInvitation') : undefined}
          trailing={hasDelayedInvitation && <Icon name="warning" size={20} color="danger" />}
        />
        <LinkRow
          href="/settings/phones"
          icon="phone-portrait-outline"
          label={t('staff:phones.title')}
        />
      </RowGroup>
    </>
  );
}
