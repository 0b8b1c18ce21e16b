import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Outbox, useOutbox } from '~/entity/outbox';
import type { ApiSchemas } from '~/shared/api';
import { useDevice } from '~/shared/device';
import type { DiscardGuardHandle } from '~/shared/ui';
import { type AccountFormValues, buildAccountFields, buildFormValues } from '../../lib/accountForm';
import { AccountForm } from '../AccountForm';
import { MissingAccountPage } from '../MissingAccountPage';

interface NewAccountPageProps {
  initialName?: string;
  /** The id of a failed outbox item to edit and send again. */
  retryId?: string;
}

function findFailedRequest(outbox: Outbox, id: string): ApiSchemas['NewAccount'] | null {
  const item = outbox.store.getState().items.find((candidate) => candidate.id === id);
  return item?.kind === 'account' && item.failure ? item.request : null;
}

export function NewAccountPage({ initialName = '', retryId }: NewAccountPageProps): ReactElement {
  const { t } = useTranslation('accounts');
  const { createUuid } = useDevice();
  const outbox = useOutbox();
  const guardRef = useRef<DiscardGuardHandle>(null);
  const enqueueMutation = useMutation({ mutationFn: outbox.enqueueItem });
  const [initialRequest] = useState(() =>
    retryId ? findFailedRequest(outbox, retryId) : { id: createUuid(), name: initialName }
  );
  if (!initialRequest) return <MissingAccountPage />;
  const { id } = initialRequest;

  const closeForm = (): void => {
    guardRef.current?.allowExit();
    if (retryId) router.back();
    else router.replace(`/accounts/${id}`);
  };
  const createAccount = (values: AccountFormValues): void =>
    enqueueMutation.mutate(
      { kind: 'account', request: { id, ...buildAccountFields(values) } },
      { onSuccess: closeForm }
    );

  return (
    <AccountForm
      title={t('form.newTitle')}
      accountId={id}
      initialValues={buildFormValues(initialRequest)}
      onSubmit={createAccount}
      submission={enqueueMutation}
      guardRef={guardRef}
    />
  );
}
