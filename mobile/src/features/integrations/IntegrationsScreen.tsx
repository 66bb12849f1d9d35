import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../config/routes';
import { t } from '../../i18n';
import { SPACING } from '../../theme';
import { CalendarIntegration } from './CalendarIntegration';
import { NotionIntegration } from './NotionIntegration';

export function IntegrationsScreen({ navigation }: ScreenProps<'Integrations'>): ReactNode {
  return (
    <Screen
      header={<ScreenHeader title={t('navigation.Integrations')} onBack={navigation.goBack} />}
      contentStyle={styles.content}
    >
      <CalendarIntegration />
      <NotionIntegration />
      <Text variant="caption" color="textSecondary" align="center">
        {t('integrations.planned')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
