import { useFormikContext } from 'formik';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { getTimeZoneCity } from '~/entity/business';
import { useLanguage } from '~/shared/i18n';
import { FormTextField, SelectField } from '~/shared/ui';
import type { BusinessValues } from '../../model/useBusinessSchema';
import { TimeZoneSheet } from './TimeZoneSheet';

export function DetailFields(): ReactElement {
  const { t } = useTranslation('business');
  const language = useLanguage();
  const { values, errors, submitCount, setFieldValue } = useFormikContext<BusinessValues>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const nameRef = useRef<TextInput>(null);

  // On a small phone the field may have been scrolled out of view.
  useEffect(() => {
    if (submitCount > 0 && errors.name) nameRef.current?.focus();
  }, [submitCount, errors.name]);

  return (
    <>
      <FormTextField
        ref={nameRef}
        name="name"
        label={t('name')}
        hint={t('nameHint')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SelectField
        icon="time-outline"
        label={t('timeZone')}
        hint={t('timeZoneHint')}
        error={errors.timeZone}
        value={getTimeZoneCity(values.timeZone, language)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TimeZoneSheet
          value={values.timeZone}
          onChange={(timeZone) => setFieldValue('timeZone', timeZone)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
