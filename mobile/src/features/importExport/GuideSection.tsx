import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { NumberedSteps } from '../../components/NumberedSteps';
import { SectionHeader } from '../../components/SectionHeader';
import { t } from '../../i18n';
import { ROW_PADDING, SPACING } from '../../theme';

const APPS = ['todoist', 'tickTick', 'googleTasks', 'notion'] as const;
const STEPS = ['open', 'find', 'choose'] as const;

export function GuideSection(): ReactNode {
  const [expandedApp, setExpandedApp] = useState<(typeof APPS)[number] | null>(null);
  return (
    <>
      <SectionHeader title={t('importExport.guides.title')} />
      <ListCard>
        {APPS.map((app) => {
          const isExpanded = app === expandedApp;
          return (
            <View key={app}>
              <ListRow
                title={t(`importExport.guides.${app}.name`)}
                value={t(`importExport.guides.${app}.fileType`)}
                aria-expanded={isExpanded}
                trailing={
                  <Icon
                    name={isExpanded ? 'chevron-up' : 'chevron-down'}
                    size={18}
                    color="textSecondary"
                  />
                }
                onPress={() => setExpandedApp(isExpanded ? null : app)}
              />
              {isExpanded && (
                <View style={styles.steps}>
                  <NumberedSteps
                    steps={STEPS.map((step) => t(`importExport.guides.${app}.${step}`))}
                  />
                </View>
              )}
            </View>
          );
        })}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  steps: { padding: ROW_PADDING, paddingTop: SPACING.sm },
});
