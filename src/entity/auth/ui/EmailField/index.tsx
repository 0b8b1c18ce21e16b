import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '~/shared/ui';

export function EmailField(
  fieldProps: Partial<ComponentProps<typeof FormTextField>>
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      name="email"
      label={t('fields.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      style={{ writingDirection: 'ltr' }}
      {...fieldProps}
    />
  );
}
