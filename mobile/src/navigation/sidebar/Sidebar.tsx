import { useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';
import { useMainRouteName } from '../../config/navigationRef';
import { ShortcutsSheet } from '../../features/keyboard/ShortcutsSheet';
import { DESTINATIONS, type Destination } from '../../features/more/destinations';
import { openDestination, openTab } from '../../features/more/openDestination';
import { usePlanStatus } from '../../features/paywall/usePlanStatus';
import { useQuickAdd } from '../../features/quickAdd/useQuickAdd';
import { t } from '../../i18n';
import { useAccount, useRow } from '../../store/hooks';
import { SCREEN_PADDING, SPACING, useTheme } from '../../theme';
import { SIDEBAR_WIDTH } from '../paneLayout';
import { TAB_ICONS } from '../tabs';
import { SidebarItem } from './SidebarItem';
import { SidebarProjects } from './SidebarProjects';

const TAB_NAMES = ['Today', 'Views', 'Calendar'] as const;

function SidebarHeading({ title }: { title: string }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="overline"
      color="textSecondary"
      style={styles.heading}
    >
      {title}
    </Text>
  );
}

function DestinationItems({ section }: { section: Destination['sidebarSection'] }): ReactNode {
  const routeName = useMainRouteName();
  return DESTINATIONS.filter(({ sidebarSection }) => sidebarSection === section).map(
    ({ route, icon }) => (
      <SidebarItem
        key={route}
        icon={icon}
        label={t(`navigation.${route}`)}
        isCurrent={route === (routeName === 'SettingsPage' ? 'Settings' : routeName)}
        onPress={() => openDestination(route)}
      />
    ),
  );
}

function ShortcutsItem(): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SidebarItem
        icon="command"
        label={t('keyboard.shortTitle')}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && <ShortcutsSheet onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}

function PlanItem(): ReactNode {
  const { label } = usePlanStatus();
  return (
    <SidebarItem
      icon="star"
      label={t('paywall.title')}
      detail={label}
      onPress={() => openDestination('Paywall')}
    />
  );
}

export function Sidebar(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const routeName = useMainRouteName();
  const { openQuickAdd } = useQuickAdd();
  const user = useRow('user', useAccount().userId);

  return (
    <View
      role="navigation"
      aria-label={t('navigation.mainNavigation')}
      style={[
        styles.sidebar,
        { backgroundColor: colors.background, paddingTop: Math.max(insets.top, SCREEN_PADDING) },
      ]}
    >
      <View style={styles.header}>
        <View style={styles.brand}>
          <BrandMark size={30} />
          <Wordmark size={17} />
        </View>
        <Button icon="plus" label={t('navigation.addTask')} onPress={() => openQuickAdd()} />
      </View>
      <ScrollView
        contentContainerStyle={[styles.items, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        {TAB_NAMES.map((name) => (
          <SidebarItem
            key={name}
            icon={TAB_ICONS[name]}
            label={t(`navigation.${name}`)}
            isCurrent={name === routeName}
            onPress={() => openTab(name)}
          />
        ))}
        <DestinationItems section="main" />
        <SidebarHeading title={t('navigation.Projects')} />
        <SidebarProjects />
        <SidebarHeading title={t('navigation.More')} />
        <DestinationItems section="more" />
        {Platform.OS === 'web' && <ShortcutsItem />}
        <PlanItem />
        {user && (
          <SidebarItem
            icon="user"
            label={user.displayName}
            isCurrent={routeName === 'More'}
            onPress={() => openTab('More')}
          />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: SIDEBAR_WIDTH, gap: SPACING.md },
  header: { gap: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: 10 },
  items: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  heading: { marginTop: SPACING.lg, marginBottom: SPACING.xs, paddingHorizontal: SPACING.md },
});
