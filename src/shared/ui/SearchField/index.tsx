import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TEXT_LIMITS } from '~/shared/api';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { joinClasses } from '../lib/joinClasses';
import { TextInput } from '../TextInput';

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  className?: string;
}

export function SearchField({
  label,
  value,
  onChangeText,
  className,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      className={joinClasses('flex-row items-center rounded-control bg-surface ps-3.5', className)}>
      <Icon name="search" size={20} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={TEXT_LIMITS.search}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-control px-2.5"
      />
      {value !== '' && (
        <IconButton
          variant="muted"
          icon="close-circle"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
