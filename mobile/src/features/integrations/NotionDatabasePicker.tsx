import type { Integration } from '@nowlane/core';
import { createNotionSource, type NotionDatabase } from '@nowlane/core/import';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { getErrorMessage } from '../../api/errorMessage';
import { fetchNotionDatabases, fetchNotionPages } from '../../api/notion';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { useTheme } from '../../theme';
import { useProGate } from '../entitlement/useProGate';
import { ImportSheet, type NamedSource } from '../importExport/ImportSheet';

type NotionDatabasePickerProps = {
  integration: Integration;
  /** Each request to Notion updates the integration's status. */
  onRequestSettled: () => void;
};

/** Lists the workspace's databases, downloads the chosen one and opens its preview. */
export function NotionDatabasePicker({
  integration,
  onRequestSettled,
}: NotionDatabasePickerProps): ReactNode {
  const { http } = useAccount();
  const { colors } = useTheme();
  const { requirePro } = useProGate();
  const [pageCount, setPageCount] = useState(0);
  const databases = useMutation({
    mutationFn: () => fetchNotionDatabases(http),
    onSettled: onRequestSettled,
  });
  const download = useMutation({
    async mutationFn(database: NotionDatabase): Promise<NamedSource> {
      setPageCount(0);
      const pages = await fetchNotionPages(http, database.id, setPageCount);
      return { name: database.name, source: createNotionSource(database, pages) };
    },
    onSettled: onRequestSettled,
    gcTime: 0,
  });
  const error = databases.error ?? download.error;

  function renderDatabase(database: NotionDatabase): ReactNode {
    const isDownloading = download.isPending && download.variables.id === database.id;
    const caption =
      database.id === integration.externalTarget ? t('integrations.notion.lastChosen') : undefined;
    return (
      <ListRow
        key={database.id}
        icon="database"
        title={database.name}
        subtitle={isDownloading ? t('integrations.notion.progress', { count: pageCount }) : caption}
        trailing={
          isDownloading ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
          ) : undefined
        }
        onPress={() =>
          download.isPending || requirePro('integrations', () => download.mutate(database))
        }
      />
    );
  }

  return (
    <>
      {error && <Banner tone="warning" icon="alert-circle" message={getErrorMessage(error)} />}
      {databases.data?.length === 0 && (
        <Banner icon="info" message={t('integrations.notion.noDatabases')} />
      )}
      {databases.data?.length ? (
        <ListCard>{databases.data.map(renderDatabase)}</ListCard>
      ) : (
        <Button
          label={t('integrations.notion.chooseDatabase')}
          loading={databases.isPending}
          onPress={() => requirePro('integrations', () => databases.mutate())}
        />
      )}
      {download.data && <ImportSheet key={download.submittedAt} {...download.data} />}
    </>
  );
}
