import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { TYPOGRAPHY, useTheme } from '../theme';
import { ModalPathContext } from './modalStack';
import { scheduleInputFocus } from './scheduleInputFocus';

export type TextInputHandle = NativeTextInput;
export type TextInputProps = NativeTextInputProps & { ref?: Ref<TextInputHandle> };

/** A themed input without a frame or a visible label, for inline editing. Forms use `TextField`. */
export function TextInput({ ref, autoFocus, style, ...props }: TextInputProps): ReactNode {
  const { colors } = useTheme();
  const inputRef = useRef<TextInputHandle>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInputHandle, []);

  const isInModal = useContext(ModalPathContext).length > 0;
  const isAutoFocusDeferred = autoFocus && isInModal && Platform.OS === 'android';
  useEffect(
    () => (isAutoFocusDeferred ? scheduleInputFocus(inputRef) : undefined),
    [isAutoFocusDeferred],
  );

  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      // Android draws the selection opaque unless the colour has an alpha channel.
      selectionColor={Platform.OS === 'android' ? colors.accentBorder : colors.accent}
      {...props}
      ref={inputRef}
      autoFocus={autoFocus && !isAutoFocusDeferred}
      style={[TYPOGRAPHY.input, { color: colors.text }, style]}
    />
  );
}
