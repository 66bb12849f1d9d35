import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { MIN_TOUCH_SIZE, SPACING } from '../theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** True for a screen that the visible sidebar lists. Its header has no back button. */
export const TopLevelScreenContext = createContext(false);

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
  const isTopLevel = useContext(TopLevelScreenContext);
  const hasBackButton = onBack !== undefined && !isTopLevel;
  return (
    <View style={[styles.header, hasBackButton && styles.inlineHeader]}>
      {hasBackButton && <IconButton icon={backIcon} label={backLabel} onPress={onBack} />}
      <View style={styles.center}>
        {eyebrow ? (
          <Text variant="caption" color="textSecondary">
            {eyebrow}
          </Text>
        ) : null}
        {title ? (
          <Text role="heading" variant={hasBackButton ? 'heading' : 'title'} numberOfLines={2}>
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
