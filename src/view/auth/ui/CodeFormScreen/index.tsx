import { useFormikContext } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '~/shared/api';
import { Banner, FormScreen, FormTextField, Text } from '~/shared/ui';
import { CloseButton } from '../CloseButton';
import { SubmitFooter } from '../SubmitFooter';

interface CodeFormScreenProps {
  purpose: 'invitation' | 'resetPassword';
  isPending: boolean;
  error: unknown;
  /** The fields after `oneTimeCode`. */
  children: ReactNode;
}

/** A form that redeems a mailed code. A code that came from a link is shown only if it fails. */
export function CodeFormScreen({
  purpose,
  isPending,
  error,
  children,
}: CodeFormScreenProps): ReactElement {
  const { t } = useTranslation('auth');
  const code = useFormikContext().getFieldMeta<string>('oneTimeCode');
  const isCodeRefused = hasErrorCode(error, 'invalid_one_time_code');
  const isCodeFromLink = code.value !== '' && code.value === code.initialValue;

  return (
    <FormScreen
      title={t(`${purpose}.title`)}
      hasBackButton={false}
      actions={<CloseButton />}
      footer={
        <>
          {isCodeRefused && <Banner variant="error" message={t(`${purpose}.invalidCode`)} />}
          <SubmitFooter
            label={t(`${purpose}.submit`)}
            isPending={isPending}
            error={isCodeRefused ? null : error}
          />
        </>
      }>
      <Text color="muted">{t(`${purpose}.introduction`)}</Text>
      {(!isCodeFromLink || isCodeRefused || !!code.error) && (
        <FormTextField
          name="oneTimeCode"
          label={t('fields.code')}
          hint={t('fields.codeHint')}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          style={{ writingDirection: 'ltr' }}
        />
      )}
      {children}
    </FormScreen>
  );
}
