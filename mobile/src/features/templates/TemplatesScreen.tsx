import { listTemplates } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { IconAvatar } from '../../components/IconAvatar';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../config/routes';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { useProGate } from '../entitlement/useProGate';
import { BUILT_IN_TEMPLATES, type ListedTemplate } from './builtInTemplates';
import { TemplateEditorSheet } from './TemplateEditorSheet';
import { TemplatePreviewSheet } from './TemplatePreviewSheet';

const ICON_SIZE = 40;

type OpenSheet =
  | { type: 'preview'; template: ListedTemplate }
  | { type: 'editor'; template: ListedTemplate | null };

function formatStepCount({ items }: ListedTemplate): string {
  return t('templates.stepCount', { count: items.length });
}

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>): ReactNode {
  const customTemplates = useAccountQuery(({ rows }) => listTemplates(rows));
  const { hasPro, requirePro } = useProGate();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  function closeSheet(): void {
    setSheet(null);
  }

  /** Only creating a template requires Pro. */
  function openEditor(template: ListedTemplate | null): void {
    if (template?.builtIn === false) return setSheet({ type: 'editor', template });
    closeSheet();
    requirePro('customTemplates', () => setSheet({ type: 'editor', template }));
  }

  return (
    <Screen header={<ScreenHeader title={t('navigation.Templates')} onBack={navigation.goBack} />}>
      <Text color="textSecondary">{t('templates.introduction')}</Text>

      <SectionHeader title={t('templates.builtInSection')} />
      <ListCard>
        {BUILT_IN_TEMPLATES.map((template) => (
          <ListRow
            key={template.id}
            leading={<IconAvatar icon={template.icon} size={ICON_SIZE} />}
            title={template.name}
            subtitle={t('templates.summary', {
              stepCount: formatStepCount(template),
              description: template.description,
            })}
            onPress={() => setSheet({ type: 'preview', template })}
          />
        ))}
      </ListCard>

      <SectionHeader title={t('templates.customSection')} />
      <ListCard>
        {customTemplates.map((template) => (
          <ListRow
            key={template.id}
            leading={<IconAvatar icon="check-square" size={ICON_SIZE} />}
            title={template.name}
            subtitle={formatStepCount(template)}
            onPress={() => setSheet({ type: 'preview', template })}
          />
        ))}
        <ListRow
          leading={<IconAvatar icon="plus" size={ICON_SIZE} />}
          color="accent"
          title={t('templates.create')}
          subtitle={t('templates.customHint')}
          chevron={false}
          trailing={!hasPro && <Badge label={t('entitlement.pro')} />}
          onPress={() => openEditor(null)}
        />
      </ListCard>

      {sheet?.type === 'preview' && (
        <TemplatePreviewSheet
          template={sheet.template}
          onEdit={() => openEditor(sheet.template)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'editor' && (
        <TemplateEditorSheet template={sheet.template} onClose={closeSheet} />
      )}
    </Screen>
  );
}
