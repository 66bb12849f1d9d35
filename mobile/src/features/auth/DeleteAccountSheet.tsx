import { getNextOwner, listRows, type AccountContext } from '@nowlane/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { getErrorMessage } from '../../api/errorMessage';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CheckboxIndicator } from '../../components/CheckboxIndicator';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetRow';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useAccount, useAccountManager, useAccountQuery, useRow } from '../../store/hooks';
import { SPACING } from '../../theme';
import { useExportFile } from '../importExport/useExportFile';

function describeSharedProjects({ rows, userId }: AccountContext): string {
  const projects = listRows(rows, 'project').filter(
    ({ deleted, memberIds }) => !deleted && memberIds.length > 1,
  );
  if (projects.length === 0) return '';
  const transfers = projects.flatMap((project) => {
    const name = getNextOwner(project, userId)?.displayName;
    return name ? [t('auth.deleteTransfer', { project: project.name, name })] : [];
  });
  return [...transfers, t('auth.deleteSharedTasks')].join(' ');
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const accountManager = useAccountManager();
  const user = useRow('user', useAccount().userId);
  const sharedProjectsText = useAccountQuery(describeSharedProjects);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const fileExport = useExportFile();
  const deletion = useMutation({ mutationFn: () => accountManager.deleteAccount() });

  return (
    <Sheet
      visible
      title={t('auth.deleteTitle')}
      subtitle={user?.email}
      onClose={onClose}
      contentStyle={{ gap: SPACING.md }}
      footer={
        <>
          {deletion.error && <Banner tone="danger" message={getErrorMessage(deletion.error)} />}
          {fileExport.error && <Banner tone="danger" message={t('importExport.export.failed')} />}
          <Button
            variant="danger"
            label={t('auth.deleteConfirm')}
            disabled={!isAcknowledged || fileExport.isPending}
            loading={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
          <Button
            variant="text"
            label={t('auth.exportFirst')}
            disabled={deletion.isPending}
            loading={fileExport.isPending}
            onPress={() => fileExport.mutate('json')}
          />
        </>
      }
    >
      <Text>{t('auth.deleteMessage')}</Text>
      {sharedProjectsText ? <Text>{sharedProjectsText}</Text> : null}
      <Text color="textSecondary">{t('auth.deleteSubscription')}</Text>
      <SheetRow
        role="checkbox"
        aria-checked={isAcknowledged}
        leading={<CheckboxIndicator checked={isAcknowledged} />}
        title={t('auth.deleteAcknowledgement')}
        onPress={() => setIsAcknowledged(!isAcknowledged)}
      />
    </Sheet>
  );
}
