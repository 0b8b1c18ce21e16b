import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/shared/ui';

interface ItemCardProps {
  /** Compact buttons, shown before Discard. */
  actions: ReactNode;
  onDiscard(): void;
  children: ReactNode;
}

/** The frame of an outbox item that needs a decision. */
export function ItemCard({ actions, onDiscard, children }: ItemCardProps): ReactElement {
  const { t } = useTranslation('sync');

  return (
    <View className="mx-4 mb-3 overflow-hidden rounded-card border border-line">
      {children}
      <View className="flex-row flex-wrap gap-2 px-4 pb-4 pt-1">
        {actions}
        <Button
          isCompact
          variant="neutral"
          label={t('discard.action')}
          onPress={onDiscard}
          className="grow"
        />
      </View>
    </View>
  );
}
