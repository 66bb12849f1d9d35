import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../i18n';
import { SPACING, useTheme } from '../theme';
import { Text } from './Text';

type LoadingStateProps = { message?: string; style?: StyleProp<ViewStyle> };

export function LoadingState({ message, style }: LoadingStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, style]}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
      {message ? (
        <Text aria-live="polite" color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
});
