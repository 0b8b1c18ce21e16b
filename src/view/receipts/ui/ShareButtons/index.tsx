import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '~/shared/device';
import { useFileSharing } from '~/shared/sharing';
import { Button, ErrorBanner } from '~/shared/ui';
import type { Receipt } from '../../lib/buildReceipt';
import { formatReceiptText } from '../../lib/formatReceiptText';
import { renderReceipt } from '../../lib/renderReceipt';

export function ShareButtons({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation('receipts');
  const { documents } = useDevice();
  const pdfSharing = useFileSharing(() =>
    documents.printToPdf(renderReceipt(receipt), receipt.fileName)
  );
  const textSharing = useMutation({
    mutationFn: () => documents.shareText(formatReceiptText(receipt)),
  });

  return (
    <>
      <ErrorBanner error={pdfSharing.error ?? textSharing.error} />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          label={t('shareText')}
          className="flex-1"
          onPress={textSharing.mutate}
        />
        <Button
          label={t('sharePdf')}
          isLoading={pdfSharing.isPreparing}
          className="flex-1"
          onPress={pdfSharing.shareFile}
        />
      </View>
    </>
  );
}
