import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { MIN_TOUCH_SIZE, SPACING } from '../theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

type ScreenHeaderProps = {
  title?: string;
  /** A caption above the title. */
  eyebrow?: string;
  /** Adds a back button and reduces the title to the heading size. */
  onBack?: () => void;
  backIcon?: IconName;
  backLabel?: string;
  actions?: ReactNode;
  /** Custom content between the back button and the actions. */
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  eyebrow,
  onBack,
  backIcon = 'chevron-left',
  backLabel = t('common.back'),
  actions,
  children,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={[styles.header, onBack && styles.inlineHeader]}>
      {onBack && <IconButton icon={backIcon} label={backLabel} onPress={onBack} />}
      <View style={styles.center}>
        {eyebrow ? (
          <Text variant="caption" color="textSecondary">
            {eyebrow}
          </Text>
        ) : null}
        {title ? (
          <Text
            role="heading"
            variant={onBack ? 'heading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        ) : null}
        {children}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
  },
  inlineHeader: { marginBottom: SPACING.md },
  center: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
