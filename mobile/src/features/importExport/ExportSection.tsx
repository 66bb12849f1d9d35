import { exportCsv, exportJson } from '@nowlane/core/import';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconAvatar } from '../../components/IconAvatar';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useSnackbar } from '../../components/SnackbarProvider';
import { t } from '../../i18n';
import { useServices } from '../../services/services';
import { useAccount } from '../../store/hooks';
import { useTheme } from '../../theme';
import { yieldToRenderer } from './yieldToRenderer';

/** Keyed by file extension. */
const EXPORT_FORMATS = {
  json: { icon: 'archive', mimeType: 'application/json', serializeAccount: exportJson },
  csv: { icon: 'grid', mimeType: 'text/csv', serializeAccount: exportCsv },
} as const;

function ExportRow({ format }: { format: keyof typeof EXPORT_FORMATS }): ReactNode {
  const account = useAccount();
  const { files } = useServices();
  const { colors } = useTheme();
  const { showSnackbar } = useSnackbar();
  const { icon, mimeType, serializeAccount } = EXPORT_FORMATS[format];
  const { mutate: exportFile, isPending } = useMutation({
    async mutationFn() {
      await yieldToRenderer();
      const context = account.getContext();
      await files.saveFile({
        name: `nowlane-${context.today}.${format}`,
        mimeType,
        text: serializeAccount(context),
      });
    },
    onError: () => showSnackbar({ message: t('importExport.export.failed') }),
  });

  return (
    <ListRow
      leading={<IconAvatar icon={icon} />}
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
      onPress={() => exportFile()}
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
