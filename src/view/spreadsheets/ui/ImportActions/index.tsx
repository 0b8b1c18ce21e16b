import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPreview } from '~/entity/spreadsheet';
import { useErrorMessage } from '~/shared/i18n';
import { FileProgress } from '~/shared/sharing';
import { Banner, Button, ConfirmSheet } from '~/shared/ui';
import type { ImportState } from '../../model/useImport';
import { IgnoredColumnsBanner } from '../IgnoredColumnsBanner';

interface ImportActionsProps extends Pick<ImportState, 'submission' | 'uploadFraction'> {
  preview: ImportPreview;
  onChooseFile(): void;
}

export function ImportActions(props: ImportActionsProps): ReactElement {
  const { preview, submission, uploadFraction, onChooseFile } = props;
  const { accountCount, errorCount, ignoredColumns } = preview;
  const { t } = useTranslation('spreadsheets');
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);

  if (errorCount > 0) return <Button label={t('import.chooseCorrected')} onPress={onChooseFile} />;
  if (accountCount === 0) {
    return <Button label={t('import.chooseAnother')} onPress={onChooseFile} />;
  }

  const submitImport = (): void => {
    setIsConfirming(false);
    submission.mutate();
  };

  return (
    <>
      {submission.error && (
        <Banner
          variant="error"
          message={`${getErrorMessage(submission.error)} ${t('import.retryHint')}`}
        />
      )}
      {submission.isPending && (
        <FileProgress
          label={t(uploadFraction < 1 ? 'import.uploading' : 'import.saving')}
          fraction={uploadFraction}
        />
      )}
      <Button
        label={t('import.submit', { count: accountCount })}
        isLoading={submission.isPending}
        // A later import skips these customers, so an ignored column's balances would be lost.
        onPress={ignoredColumns.length > 0 ? () => setIsConfirming(true) : submitImport}
      />
      {!submission.isPending && (
        <Button isCompact variant="text" label={t('import.chooseAnother')} onPress={onChooseFile} />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('import.ignored.question')}
        confirmLabel={t('import.ignored.confirm')}
        onConfirm={submitImport}
        onClose={() => setIsConfirming(false)}>
        <IgnoredColumnsBanner columnNames={ignoredColumns} />
      </ConfirmSheet>
    </>
  );
}
