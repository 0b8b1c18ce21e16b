import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

function renderToast(
  { text1, isVisible }: ToastConfigParams<unknown>,
  icon: IconName
): ReactElement {
  return (
    <View
      aria-hidden={!isVisible}
      className="mx-4 min-h-row flex-row items-center gap-2.5 self-stretch rounded-card bg-foreground px-4 py-3">
      <Icon name={icon} color="background" />
      <Text role="status" font="strong" color="background" className="shrink">
        {text1}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => renderToast(params, 'checkmark-circle'),
  info: (params) => renderToast(params, 'information-circle'),
  error: (params) => renderToast(params, 'alert-circle'),
};

/** Touches pass through a toast to the header under it. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} swipeable={false} />
    </View>
  );
}
