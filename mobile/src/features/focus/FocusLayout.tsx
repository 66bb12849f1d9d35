import { getFocusCycle } from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useAccountQuery, useSettings } from '../../store/hooks';
import { SPACING, useLayout } from '../../theme';
import { useUpdateSettings } from '../settings/useUpdateSettings';

type FocusLayoutProps = {
  /** The default is the position in the cycle, such as "Focus · 3 of 4". */
  overline?: string;
  footer: ReactNode;
  children: ReactNode;
};

/** The frame that all states of the Focus screen share. */
export function FocusLayout({ overline, footer, children }: FocusLayoutProps): ReactNode {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const { soundEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const { sessionNumber, sessionCount } = useAccountQuery(getFocusCycle);
  const scrollRef = useRef<ScrollView>(null);

  // The only text field is the last element, which the keyboard and the footer would cover.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          backIcon="chevron-down"
          backLabel={t('focus.minimise')}
          onBack={navigation.goBack}
          actions={
            <IconButton
              icon={soundEnabled ? 'volume-2' : 'volume-x'}
              label={t(soundEnabled ? 'focus.mute' : 'focus.unmute')}
              onPress={() => updateSettings({ soundEnabled: !soundEnabled })}
            />
          }
        >
          <Text variant="overline" color="accent" align="center">
            {overline ?? t('focus.cycle', { sessionNumber, sessionCount })}
          </Text>
        </ScreenHeader>
      }
      footer={<View style={[styles.column, styles.footer]}>{footer}</View>}
    >
      <View style={[styles.column, styles.content, isWide && styles.centered]}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm },
  centered: { justifyContent: 'center' },
  footer: { gap: SPACING.sm },
});
