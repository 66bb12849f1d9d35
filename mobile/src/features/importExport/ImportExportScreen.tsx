import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../config/routes';
import { t } from '../../i18n';
import { SPACING } from '../../theme';
import { ExportSection } from './ExportSection';
import { FileImportButton } from './FileImportButton';
import { GuideSection } from './GuideSection';

export function ImportExportScreen({ navigation }: ScreenProps<'ImportExport'>): ReactNode {
  return (
    <Screen
      header={<ScreenHeader title={t('navigation.ImportExport')} onBack={navigation.goBack} />}
    >
      <Card variant="accent" style={styles.card}>
        <Text role="heading" aria-level={2} variant="heading">
          {t('importExport.import.title')}
        </Text>
        <Text color="textSecondary">{t('importExport.import.description')}</Text>
        <FileImportButton label={t('importExport.import.choose')} />
      </Card>
      <GuideSection />
      <ExportSection />
      <Text variant="caption" color="textSecondary" align="center" style={styles.footer}>
        {t('importExport.footer')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  footer: { marginTop: SPACING.lg },
});
