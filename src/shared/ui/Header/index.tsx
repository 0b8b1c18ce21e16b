import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { joinClasses } from '../lib/joinClasses';
import { Text } from '../Text';
import { Title } from '../Title';

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Set when `title` is user text, such as a customer's name. */
  isUserTitle?: boolean;
  /** A tab page has a large title, no back button, and the tab bar below it. */
  isTab?: boolean;
  hasBackButton?: boolean;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

function navigateBack(): void {
  // A screen that a link opened has no history.
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Header({
  title,
  subtitle,
  isUserTitle = false,
  isTab = false,
  hasBackButton = !isTab,
  actions,
}: HeaderProps): ReactElement | null {
  const { t } = useTranslation();
  if (title === undefined && !hasBackButton && !actions) return null;
  const stackTitleSize = isUserTitle ? 'large' : 'title';

  return (
    <View
      className={joinClasses(
        'flex-row items-center gap-1',
        isTab ? 'min-h-[72px] py-2 pe-4' : 'min-h-row py-1 pe-2',
        hasBackButton ? 'ps-1' : 'ps-4'
      )}>
      {hasBackButton && (
        <IconButton icon="arrow-back" label={t('actions.back')} onPress={navigateBack} />
      )}
      <View className={joinClasses('flex-1', !!subtitle && (isTab ? 'pt-2' : 'py-1'))}>
        {!!title && (
          <Title
            size={isTab ? 'display' : stackTitleSize}
            isUserText={isUserTitle}
            maxFontSizeMultiplier={isTab ? 1 : 1.15}
            numberOfLines={4}>
            {title}
          </Title>
        )}
        {!!subtitle && (
          <Text size="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}
