import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useErrorMessage } from '~/shared/i18n';
import { useThemeColors } from '~/shared/theme';
import { showToast } from '../ToastHost/showToast';

/** The control spins until `onRefresh` settles, and shows a rejection as a toast. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined
): ReactElement<RefreshControlProps> | undefined {
  const colors = useThemeColors();
  const getErrorMessage = useErrorMessage();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = (): void => {
    setIsRefreshing(true);
    onRefresh()
      .catch((error: unknown) => showToast(getErrorMessage(error), 'error'))
      .finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
