import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSpreadsheetDownload } from '~/entity/spreadsheet';
import { useProfile } from '~/shared/session';
import {
  Button,
  ErrorBanner,
  IconCircle,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
  Title,
} from '~/shared/ui';

export function ImportIntro({ onChooseFile }: { onChooseFile(): void }): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const { currencies } = useProfile().business;
  const template = useSpreadsheetDownload({
    path: '/imports/template',
    fileStem: t('import.templateName'),
  });

  const footer = (
    <>
      <ErrorBanner error={template.error} />
      <Button icon="folder-open-outline" label={t('import.chooseFile')} onPress={onChooseFile} />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('import.getTemplate')}
        isLoading={template.isPreparing}
        onPress={template.shareFile}
      />
    </>
  );

  return (
    <Screen title={t('import.title')} footer={footer}>
      <ScrollContent>
        <View className="items-center gap-2 px-2 pt-2">
          <IconCircle name="grid-outline" size={64} />
          <Title size="heading" align="center" className="mt-1">
            {t('import.intro.title')}
          </Title>
          <Text color="muted" align="center">
            {t('import.intro.message')}
          </Text>
        </View>
        <RowGroup title={t('import.intro.columns')}>
          <Row
            icon="person-outline"
            label={t('import.intro.name')}
            description={t('import.intro.nameHint')}
          />
          <Row
            icon="id-card-outline"
            label={t('import.intro.details')}
            description={t('import.intro.detailsHint')}
          />
          <Row
            icon="cash-outline"
            label={currencies.join(', ')}
            description={t('import.intro.balancesHint')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
