import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { LANGUAGE_NAMES, useLanguage } from '~/shared/i18n';
import { Chip } from '~/shared/ui';
import { LanguageSheet } from '~/widget/languagePicker';

export function LanguageChip(): ReactElement {
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="items-end">
      <Chip
        icon="globe-outline"
        label={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      <LanguageSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}
