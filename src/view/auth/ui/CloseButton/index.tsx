import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '~/shared/ui';
import { useHomeNavigation } from '../../model/useHomeNavigation';

/** Unlike the header's back button, this also leaves a screen that launched the app signed out. */
export function CloseButton(): ReactElement {
  const { t } = useTranslation();
  const { leaveScreen } = useHomeNavigation();
  return <IconButton icon="close" label={t('actions.close')} onPress={leaveScreen} />;
}
