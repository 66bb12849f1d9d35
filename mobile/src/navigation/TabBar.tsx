import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { TabParamList } from '../config/routes';
import { useQuickAdd } from '../features/quickAdd/useQuickAdd';
import { t } from '../i18n';
import { BORDER_WIDTH, RADII, SPACING, useTheme } from '../theme';
import { BottomFade } from './BottomFade';
import { TAB_BAR_HEIGHT, useFloatingBarLayout, useTabBarOffset } from './FloatingBarInset';
import { TAB_ICONS } from './tabs';

const ADD_BUTTON_SIZE = 56;

type TabButtonProps = { name: keyof TabParamList; isCurrent: boolean; onPress: () => void };

function TabButton({ name, isCurrent, onPress }: TabButtonProps): ReactNode {
  const color = isCurrent ? 'accent' : 'textSecondary';
  const label = t(`navigation.${name}`);
  return (
    <Touchable aria-label={label} selected={isCurrent} onPress={onPress} style={styles.tab}>
      <Icon name={TAB_ICONS[name]} color={color} />
      <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

function AddTaskButton(): ReactNode {
  const { colors } = useTheme();
  const { openQuickAdd } = useQuickAdd();
  return (
    <View style={styles.addSlot}>
      <View
        style={[
          styles.addRing,
          { backgroundColor: colors.surface, borderColor: colors.accentBorder },
        ]}
      >
        <Touchable
          aria-label={t('navigation.addTask')}
          onPress={openQuickAdd}
          style={[styles.addButton, { backgroundColor: colors.accent }]}
        >
          <Icon name="plus" size={26} color="onAccent" />
        </Touchable>
      </View>
    </View>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { colors, floatingShadow } = useTheme();
  const bottom = useTabBarOffset();
  const { inset } = useFloatingBarLayout();
  const buttons = state.routes.map(({ key, name }, index) => (
    <TabButton
      key={key}
      name={name as keyof TabParamList}
      isCurrent={index === state.index}
      onPress={() => {
        navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
        navigation.navigate(name);
      }}
    />
  ));
  const middleIndex = Math.floor(buttons.length / 2);

  return (
    <View style={[styles.container, { paddingBottom: bottom }]}>
      <BottomFade inset={inset} />
      <View
        role="navigation"
        aria-label={t('navigation.mainNavigation')}
        style={[
          styles.bar,
          {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            boxShadow: floatingShadow,
          },
        ]}
      >
        {buttons.slice(0, middleIndex)}
        <AddTaskButton />
        {buttons.slice(middleIndex)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 440,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    borderWidth: BORDER_WIDTH,
  },
  addSlot: { flex: 1, minWidth: ADD_BUTTON_SIZE + SPACING.sm, alignItems: 'center' },
  addRing: {
    marginTop: -SPACING.sm,
    padding: 2,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.full,
  },
  addButton: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.full,
  },
});
