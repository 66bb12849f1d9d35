import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BORDER_WIDTH, RADII, ROW_PADDING, SPACING, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps `label` as the accessible name only. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  labelHidden = false,
  hint,
  error,
  icon,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const message = error || hint;
  const validBorderColor = isFocused ? colors.accent : colors.border;

  return (
    <View style={[styles.field, containerStyle]}>
      {!labelHidden && (
        <Text aria-hidden variant="caption" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        {icon && <Icon name={icon} size={18} color="textSecondary" style={styles.icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={message ? messageId : undefined}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      {message ? (
        <Text
          id={messageId}
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.input,
  },
  icon: { marginLeft: ROW_PADDING, marginRight: -SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.md,
  },
  multiline: { minHeight: 112, lineHeight: 22, verticalAlign: 'top' },
});
