import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { t } from '../../i18n';
import { useAccount, useAccountState } from '../../store/hooks';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, SPACING, useTheme } from '../../theme';
import { RefusalBanner } from './RefusalBanner';

/** Shows sync and storage problems above every screen. */
export function SyncBannerLayout({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { flushStore } = useAccount();
  const isOffline = useAccountState(({ status }) => status.isOffline);
  const hasWriteFailure = useAccountState(({ status }) => status.hasWriteFailure);
  const refusals = useAccountState(({ replica }) => replica.refusals);
  const hasBanner = isOffline || hasWriteFailure || refusals.length > 0;
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {hasBanner && (
        <View style={[styles.banners, { paddingTop: insets.top + SPACING.sm }]}>
          {isOffline && <Banner icon="cloud-off" message={t('sync.offline')} />}
          {hasWriteFailure && (
            <Banner
              tone="danger"
              icon="hard-drive"
              message={t('sync.writeFailure')}
              detail={t('sync.writeFailureDetail')}
              actionLabel={t('common.retry')}
              onAction={() => void flushStore()}
            />
          )}
          {refusals.length > 0 && <RefusalBanner refusals={refusals} />}
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banners: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_PADDING,
  },
});
