import {
  type ComponentProps,
  type ReactElement,
  type Ref,
  useContext,
  useEffect,
  useState,
} from 'react';
import { Platform, TextInput as NativeTextInput } from 'react-native';
import { useLayoutDirection } from '~/shared/i18n';
import { useThemeColors } from '~/shared/theme';
import { joinClasses } from '../lib/joinClasses';
import { IsInSheetContext } from '../SheetHost';

export interface TextInputProps extends ComponentProps<typeof NativeTextInput> {
  value: string;
  onChangeText(text: string): void;
  ref?: Ref<NativeTextInput>;
}

/** The borderless input inside `TextField` and `SearchField`. */
export function TextInput({
  value,
  onChangeText,
  className,
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const colors = useThemeColors();
  // Unlike Text, an input does not swap left and right in a right-to-left layout.
  const textAlign = useLayoutDirection() === 'rtl' ? 'right' : 'left';

  // A sheet receives its owner's `value` one commit late. `typedText` covers that commit, in which
  // the native input would otherwise revert the keystroke and move the caret.
  const isInSheet = useContext(IsInSheetContext);
  const [typedText, setTypedText] = useState<string | null>(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useEffect(() => setTypedText(null), [typedText]);

  return (
    <NativeTextInput
      value={typedText ?? value}
      onChangeText={(text) => {
        if (isInSheet) setTypedText(text);
        onChangeText(text);
      }}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS takes the caret's color from this prop. Android would draw it opaque behind the text.
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      className={joinClasses('min-w-0 flex-1 text-body text-foreground', className)}
      style={[{ textAlign }, style]}
      {...inputProps}
    />
  );
}
