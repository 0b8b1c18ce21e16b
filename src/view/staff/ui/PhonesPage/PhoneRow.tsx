import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StaffSession } from '~/entity/staff';
import { useDateFormatter } from '~/shared/date';
import { useProfile } from '~/shared/session';
import { Icon, IconCircle, RowPressable, Text } from '~/shared/ui';

interface PhoneRowProps {
  session: StaffSession;
  onPress(): void;
}

/** The current phone's row is inert: it signs out from Settings, which counts its unsent items. */
export function PhoneRow({ session, onPress }: PhoneRowProps): ReactElement {
  const { t } = useTranslation('staff');
  const { formatDateTime } = useDateFormatter(useProfile().business.timeZone);
  const { displayName, deviceName, lastUsedAt, isCurrent } = session;

  return (
    <RowPressable
      disabled={isCurrent}
      className="flex-row items-center gap-3 px-4 py-3"
      onPress={onPress}>
      <IconCircle name="phone-portrait-outline" tone={isCurrent ? 'accent' : 'neutral'} size={48} />
      <View className="flex-1">
        <Text font="strong">{displayName}</Text>
        <Text size="caption">{deviceName || t('phones.unknownDevice')}</Text>
        <Text size="caption" color={isCurrent ? 'accent' : 'muted'}>
          {isCurrent
            ? t('phones.current')
            : t('phones.lastUsedAt', { time: formatDateTime(lastUsedAt) })}
        </Text>
      </View>
      {!isCurrent && <Icon name="chevron-forward" size={18} color="outline" />}
    </RowPressable>
  );
}
