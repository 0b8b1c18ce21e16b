import { useFormikContext } from 'formik';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrencyName, useLanguage } from '~/shared/i18n';
import { Field, MultiSelectSheet, Row, RowGroup, SelectField, SelectSheet } from '~/shared/ui';
import { buildCurrencyOptions } from '../../lib/selectOptions';
import type { BusinessValues } from '../../model/useBusinessSchema';
import { CurrencyRow } from './CurrencyRow';

interface CurrencyFieldsProps {
  /** Every currency that the server knows. */
  codes: string[];
  /** Currencies that cannot be deactivated, because an account has a balance in them. */
  heldCodes?: Set<string>;
}

export function CurrencyFields({ codes, heldCodes }: CurrencyFieldsProps): ReactElement {
  const { t } = useTranslation('business');
  const language = useLanguage();
  const { values, initialValues, setValues } = useFormikContext<BusinessValues>();
  const { mainCurrency, currencies } = values;
  const [openSheet, setOpenSheet] = useState<'main' | 'active' | null>(null);
  const options = useMemo(
    () => buildCurrencyOptions(codes, initialValues.currencies, language),
    [codes, initialValues.currencies, language]
  );

  const isRemovable = (code: string): boolean => code !== mainCurrency && !heldCodes?.has(code);
  const changeValues = (changes: Partial<BusinessValues>): void =>
    void setValues({ ...values, ...changes });

  return (
    <>
      <SelectField
        label={t('currencies.main')}
        hint={t('currencies.mainHint')}
        value={`${getCurrencyName(mainCurrency, language)} · ${mainCurrency}`}
        onPress={() => setOpenSheet('main')}
      />
      <Field
        label={t('currencies.active')}
        hint={heldCodes?.size ? t('currencies.heldHint') : undefined}>
        <RowGroup>
          {currencies.map((code) => (
            <CurrencyRow
              key={code}
              code={code}
              isMain={code === mainCurrency}
              isRemovable={isRemovable(code)}
              onRemove={() =>
                changeValues({ currencies: currencies.filter((other) => other !== code) })
              }
            />
          ))}
          <Row
            icon="add-circle-outline"
            label={t('currencies.add')}
            onPress={() => setOpenSheet('active')}
          />
        </RowGroup>
      </Field>
      <SelectSheet
        isOpen={openSheet === 'main'}
        title={t('currencies.main')}
        options={options}
        value={mainCurrency}
        onChange={(code) =>
          changeValues({ mainCurrency: code, currencies: [...new Set([code, ...currencies])] })
        }
        onClose={() => setOpenSheet(null)}
      />
      <MultiSelectSheet
        isOpen={openSheet === 'active'}
        title={t('currencies.active')}
        options={options.map((option) => ({ ...option, isDisabled: !isRemovable(option.value) }))}
        values={currencies}
        onChange={(selectedCodes) => changeValues({ currencies: selectedCodes })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
