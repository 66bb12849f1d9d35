import { useState, type ReactNode } from 'react';
import { getErrorMessage } from '../../api/errorMessage';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { t } from '../../i18n';
import { useServices } from '../../services/services';
import { useProGate } from '../entitlement/useProGate';
import { FileImportButton } from '../importExport/FileImportButton';
import { ConnectionRow } from './ConnectionRow';
import { IntegrationCard } from './IntegrationCard';
import { NotionDatabasePicker } from './NotionDatabasePicker';
import { NotionTokenSheet } from './NotionTokenSheet';
import { useDisconnectNotion, useNotionStatus } from './useNotionConnection';

export function NotionIntegration(): ReactNode {
  const status = useNotionStatus();
  const disconnection = useDisconnectNotion();
  const { requirePro } = useProGate();
  const { NotionIntegrationFooter } = useServices().slots;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isAvailable, integration } = status.data ?? {};
  const isFileOnly = isAvailable === false;

  function openTokenSheet(): void {
    requirePro('integrations', () => setIsSheetOpen(true));
  }

  function refreshStatus(): void {
    void status.refetch();
  }

  return (
    <IntegrationCard
      icon="database"
      title={t('integrations.notion.title')}
      subtitle={t('integrations.notion.subtitle')}
      description={t(`integrations.notion.${isFileOnly ? 'fileDescription' : 'description'}`)}
      isFree={isFileOnly}
    >
      {status.isPending && <LoadingState />}
      {status.error && (
        <Banner
          tone="warning"
          icon="cloud-off"
          message={getErrorMessage(status.error)}
          actionLabel={t('common.retry')}
          onAction={refreshStatus}
        />
      )}
      {integration && (
        <ConnectionRow
          integration={integration}
          name={t('integrations.notion.workspace')}
          disconnectMessage={t('integrations.notion.disconnectMessage')}
          onReconnect={openTokenSheet}
          onDisconnect={() => disconnection.mutate(integration)}
        />
      )}
      {isAvailable && !integration && (
        <Button label={t('integrations.notion.connect')} onPress={openTokenSheet} />
      )}
      {isAvailable && integration && integration.status !== 'expired' && (
        <NotionDatabasePicker integration={integration} onRequestSettled={refreshStatus} />
      )}
      {isAvailable && NotionIntegrationFooter && <NotionIntegrationFooter />}
      {isFileOnly && (
        <FileImportButton variant="secondary" label={t('integrations.notion.chooseFile')} />
      )}
      <NotionTokenSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </IntegrationCard>
  );
}
