import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_IMPORT_MEBIBYTES } from '~/entity/spreadsheet';
import { hasErrorCode } from '~/shared/api';
import { FileProgress } from '~/shared/sharing';
import { Button, EmptyState, ErrorState, LoadingState, Screen } from '~/shared/ui';
import { type ImportSource, useImport } from '../../model/useImport';
import { ImportActions } from '../ImportActions';
import { ImportReview } from '../ImportReview';

interface FileImportProps {
  source: ImportSource;
  onChooseFile(): void;
}

/** Takes one file through its upload, its review and its result. */
export function FileImport({ source, onChooseFile }: FileImportProps): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const { previewQuery, submission, uploadFraction } = useImport(source);
  const { data: preview, error, refetch } = previewQuery;
  const header = { title: t('import.title'), subtitle: source.file.name };

  if (submission.data) {
    return (
      <Screen
        {...header}
        footer={<Button label={t('import.openAccounts')} onPress={() => router.dismissTo('/')} />}>
        <EmptyState
          icon="checkmark"
          title={t('import.done', { count: submission.data.accountCount })}
          message={t('import.doneHint')}
        />
      </Screen>
    );
  }

  if (preview) {
    return (
      <Screen
        {...header}
        footer={
          <ImportActions
            preview={preview}
            submission={submission}
            uploadFraction={uploadFraction}
            onChooseFile={onChooseFile}
          />
        }>
        <ImportReview preview={preview} />
      </Screen>
    );
  }

  if (error) {
    return (
      <Screen
        {...header}
        footer={
          <Button variant="neutral" label={t('import.chooseAnother')} onPress={onChooseFile} />
        }>
        {hasErrorCode(error, 'payload_too_large') ? (
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={t('import.tooLargeTitle')}
            message={t('import.tooLarge', { max: MAX_IMPORT_MEBIBYTES })}
          />
        ) : (
          <ErrorState error={error} onRetry={() => void refetch()} />
        )}
      </Screen>
    );
  }

  const step = t(uploadFraction < 1 ? 'import.uploading' : 'import.checking');
  return (
    <Screen {...header} footer={<FileProgress label={step} fraction={uploadFraction} />}>
      <LoadingState />
    </Screen>
  );
}
