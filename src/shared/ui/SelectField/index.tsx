import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '../Field';
import { Icon, type IconName } from '../Icon';
import { joinClasses } from '../lib/joinClasses';
import { ScalePressable } from '../ScalePressable';
import { Text } from '../Text';

interface SelectFieldProps extends FieldProps {
  /** The text of the current choice. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
}

/** A field that shows a choice and opens the sheet that changes it. */
export function SelectField({
  value,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const text = value || (placeholder ?? t('select.placeholder'));

  return (
    <Field {...fieldProps}>
      <ScalePressable
        aria-label={fieldProps.label}
        aria-valuetext={text}
        onPress={() => onPress()}
        className={joinClasses(
          'min-h-control flex-row items-center gap-2.5 rounded-control border-2 bg-surface px-3.5 py-2',
          fieldProps.error ? 'border-danger' : 'border-line'
        )}>
        {icon && <Icon name={icon} size={20} color="muted" />}
        <Text color={value ? 'foreground' : 'muted'} className="flex-1">
          {text}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </ScalePressable>
    </Field>
  );
}
