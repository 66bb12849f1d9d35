import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useDeviceValue } from '../../store/hooks';
import { BORDER_WIDTH, RADII, SPACING, useTheme } from '../../theme';
import { CHARACTER_SHORTCUTS_ENABLED, SHORTCUTS, type Shortcut } from './shortcuts';

const GROUPS = [...new Set(SHORTCUTS.map(({ group }) => group))];

function ShortcutRow({ command, bindings }: Shortcut): ReactNode {
  const { colors } = useTheme();
  const keyStyle = { backgroundColor: colors.surfaceRaised, borderColor: colors.border };
  return (
    <View role="listitem" style={styles.row}>
      <Text style={styles.label}>{t(`keyboard.commands.${command}`)}</Text>
      {bindings[0].split(' ').map((key, index) => (
        <Fragment key={key}>
          {index > 0 && (
            <Text variant="caption" color="textSecondary">
              {t('keyboard.then')}
            </Text>
          )}
          <Text variant="caption" weight="bold" align="center" style={[styles.key, keyStyle]}>
            {key}
          </Text>
        </Fragment>
      ))}
    </View>
  );
}

export function ShortcutsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [isEnabled, setIsEnabled] = useDeviceValue(CHARACTER_SHORTCUTS_ENABLED);
  return (
    <Sheet visible title={t('keyboard.title')} onClose={onClose}>
      {GROUPS.map((group) => (
        <View key={group}>
          <SectionHeader title={t(`keyboard.groups.${group}`)} />
          <View role="list">
            {SHORTCUTS.filter((shortcut) => shortcut.group === group).map((shortcut) => (
              <ShortcutRow key={shortcut.command} {...shortcut} />
            ))}
          </View>
        </View>
      ))}
      <ListCard style={styles.setting}>
        <SwitchRow
          title={t('keyboard.enabled')}
          subtitle={t('keyboard.enabledDetail')}
          value={isEnabled}
          onChange={setIsEnabled}
        />
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: 2 },
  label: { flex: 1 },
  key: {
    minWidth: 28,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.checkbox,
  },
  setting: { marginTop: SPACING.md },
});
