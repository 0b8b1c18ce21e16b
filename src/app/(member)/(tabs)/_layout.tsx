import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '~/shared/session';
import { TabBar } from '~/shared/ui';

const TAB_ICONS = {
  index: 'people',
  transactions: 'receipt',
  reports: 'bar-chart',
  settings: 'settings',
} as const;

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation('common');
  const { isOwner } = usePermissions();

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}>
      <Tabs.Screen name="index" options={{ title: t('tabs.accounts') }} />
      <Tabs.Screen name="transactions" options={{ title: t('tabs.transactions') }} />
      <Tabs.Protected guard={isOwner}>
        <Tabs.Screen name="reports" options={{ title: t('tabs.reports') }} />
      </Tabs.Protected>
      <Tabs.Screen name="settings" options={{ title: t('tabs.settings') }} />
    </Tabs>
  );
}
