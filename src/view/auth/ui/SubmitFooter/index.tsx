import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { hasErrorCode } from '~/shared/api';
import { Button, ErrorBanner } from '~/shared/ui';

interface SubmitFooterProps {
  label: string;
  isPending: boolean;
  error: unknown;
}

/** The error sits beside the button, where the keyboard cannot hide it. */
export function SubmitFooter({ label, isPending, error }: SubmitFooterProps): ReactElement {
  const { submitForm } = useFormikContext();
  const isRefusal = hasErrorCode(error, 'invalid_credentials', 'staff_disabled', 'email_in_use');

  return (
    <>
      <ErrorBanner error={error} onRetry={isRefusal ? undefined : submitForm} />
      <Button label={label} isLoading={isPending} onPress={submitForm} />
    </>
  );
}
