import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconAvatar } from '../../components/IconAvatar';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useSnackbar } from '../../components/SnackbarProvider';
import { t } from '../../i18n';
import { useTheme } from '../../theme';
import { useExportFile, type ExportFormat } from './useExportFile';

const FORMAT_ICONS = { json: 'archive', csv: 'grid' } as const;

function ExportRow({ format }: { format: ExportFormat }): ReactNode {
  const { colors } = useTheme();
  const { showSnackbar } = useSnackbar();
  const { mutate: exportFile, isPending } = useExportFile();

  return (
    <ListRow
      leading={<IconAvatar icon={FORMAT_ICONS[format]} />}
      title={t(`importExport.export.${format}.title`)}
      subtitle={t(`importExport.export.${format}.subtitle`)}
      trailing={
        isPending ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
        ) : (
          <Icon name="download" size={18} color="textSecondary" />
        )
      }
      disabled={isPending}
      onPress={() =>
        exportFile(format, {
          onError: () => showSnackbar({ message: t('importExport.export.failed') }),
        })
      }
    />
  );
}

export function ExportSection(): ReactNode {
  return (
    <>
      <SectionHeader title={t('importExport.export.title')} />
      <ListCard>
        <ExportRow format="json" />
        <ExportRow format="csv" />
      </ListCard>
    </>
  );
}
