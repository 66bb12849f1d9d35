import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../i18n';
import { SCREEN_PADDING, SPACING, useLayout } from '../theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const CARD_WIDTH = 480;

export type SheetBaseProps = { visible: boolean; title: string; onClose: () => void };

type SheetProps = SheetBaseProps & {
  subtitle?: string;
  /** Replaces the title row; `null` removes it. `title` remains the accessible name. */
  header?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Pass false, with `height`, when the content is a virtualised list. */
  scrollable?: boolean;
  /** Fixes the height, up to the available height. By default the sheet fits its content. */
  height?: number;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

function TitleRow({
  title,
  subtitle,
  onClose,
}: Pick<SheetProps, 'title' | 'subtitle' | 'onClose'>): ReactNode {
  return (
    <View style={styles.titleRow}>
      <View style={styles.titles}>
        <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton variant="plain" icon="x" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

/**
 * A bottom sheet on phones and a centred card on wide screens. Its children are mounted only while
 * it is visible. To stack sheets, render the second among the children of the first: on iOS, a
 * sheet covered by one that it does not contain unmounts its children until it is on top again.
 */
export function Sheet({
  visible,
  title,
  subtitle,
  header,
  footer,
  scrollable = true,
  height,
  contentStyle,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { isWide } = useLayout();
  if (!visible) return null;

  const bodyStyle = [styles.content, footer ? styles.contentAboveFooter : null, contentStyle];
  return (
    <Overlay
      label={title}
      placement={isWide ? 'center' : 'bottom'}
      maxWidth={isWide ? CARD_WIDTH : undefined}
      height={height}
      header={
        <View style={styles.header}>
          {header === undefined ? (
            <TitleRow title={title} subtitle={subtitle} onClose={onClose} />
          ) : (
            header
          )}
        </View>
      }
      onClose={onClose}
    >
      {scrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.body}
          contentContainerStyle={bodyStyle}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, bodyStyle]}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.md },
  titleRow: { flexDirection: 'row', gap: SPACING.sm, marginRight: -SPACING.md },
  titles: { flex: 1, justifyContent: 'center', gap: 2, paddingVertical: SPACING.sm },
  body: { flexGrow: 1, flexShrink: 1 },
  content: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  contentAboveFooter: { paddingBottom: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
});
