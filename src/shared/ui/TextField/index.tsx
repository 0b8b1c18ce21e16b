import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, type FieldProps } from '../Field';
import { IconButton } from '../IconButton';
import { joinClasses } from '../lib/joinClasses';
import { type FormikBoundProps, useFormikInput } from '../lib/useFormikInput';
import { TextInput, type TextInputProps } from '../TextInput';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  onBlur?(): void;
  isPassword?: boolean;
  /** Inside the border, before the input. */
  leading?: ReactNode;
  /** Inside the border, after the input. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  onBlur,
  isPassword = false,
  leading,
  trailing,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-line';

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        className={joinClasses(
          'min-h-control flex-row items-center rounded-control border-2',
          isFocused ? 'bg-background' : 'bg-surface',
          error ? 'border-danger' : validBorderClass
        )}>
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={joinClasses(
            'px-3.5',
            inputProps.multiline ? 'max-h-40 min-h-24 py-3' : 'min-h-touch py-1',
            className
          )}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
        />
        {trailing}
        {isPassword && (
          <IconButton
            variant="muted"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'password.hide' : 'password.show')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

export function FormTextField({
  name,
  ...fieldProps
}: FormikBoundProps<TextFieldProps>): ReactElement {
  return <TextField {...fieldProps} {...useFormikInput(name)} />;
}
