import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useDevice } from '~/shared/device';
import { useErrorMessage } from '~/shared/i18n';
import { showToast } from '~/shared/ui';
import type { ImportSource } from '../../model/useImport';
import { FileImport } from './FileImport';
import { ImportIntro } from './ImportIntro';

export function ImportPage(): ReactElement {
  const { documents, createUuid } = useDevice();
  const getErrorMessage = useErrorMessage();
  const [source, setSource] = useState<ImportSource | null>(null);
  const picker = useMutation({
    mutationFn: () => documents.pickSpreadsheet(),
    onSuccess(file) {
      if (file) setSource({ id: createUuid(), file });
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  if (!source) return <ImportIntro onChooseFile={picker.mutate} />;
  return <FileImport key={source.id} source={source} onChooseFile={picker.mutate} />;
}
