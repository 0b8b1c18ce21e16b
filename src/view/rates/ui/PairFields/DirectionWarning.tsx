import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findConflictingRate, useRates } from '~/entity/rate';
import { formatRate } from '~/entity/transaction';
import type { ApiSchemas } from '~/shared/api';
import { isolateLtrText } from '~/shared/i18n';
import { useDelayedFlag } from '~/shared/notice';
import { Banner } from '~/shared/ui';

/** The first digits of a correct rate can be far from it too. */
const TYPING_DELAY_MS = 1_000;

/** It does not block Save, because an office's rates can differ from its rates for totals. */
export function DirectionWarning({
  pair,
}: {
  pair: ApiSchemas['NewPairRate'];
}): ReactElement | null {
  const { t } = useTranslation('rates');
  const { data: snapshot } = useRates();
  const snapshotRate = snapshot && findConflictingRate(snapshot, pair);
  const isShown = useDelayedFlag(!!snapshotRate, TYPING_DELAY_MS);
  if (!isShown) return null;

  const rate = formatRate({ currency: pair.base, toCurrency: pair.quote, ...snapshotRate });
  const nonBreakingRate = isolateLtrText(rate.replaceAll(' ', '\u00A0'));
  return <Banner variant="warning" message={t('pairs.invertedRate', { rate: nonBreakingRate })} />;
}
