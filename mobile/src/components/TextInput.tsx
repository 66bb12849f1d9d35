import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { TYPOGRAPHY, useTheme } from '../theme';

export type TextInputHandle = NativeTextInput;
export type TextInputProps = NativeTextInputProps & { ref?: Ref<TextInputHandle> };

/** A themed input without a frame or a visible label, for inline editing. Forms use `TextField`. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      // Android draws the selection opaque unless the colour has an alpha channel.
      selectionColor={Platform.OS === 'android' ? colors.accentBorder : colors.accent}
      {...props}
      style={[TYPOGRAPHY.input, { color: colors.text }, style]}
    />
  );
}
