import { notionConnectionSchema } from '@nowlane/core/import';
import type { ReactNode } from 'react';
import { NumberedSteps } from '../../components/NumberedSteps';
import type { SheetBaseProps } from '../../components/Sheet';
import { t } from '../../i18n';
import { CredentialSheet } from './CredentialSheet';
import { useConnectNotion } from './useNotionConnection';

const STEPS = ['create', 'share', 'copy'] as const;

export function NotionTokenSheet({ visible, onClose }: Omit<SheetBaseProps, 'title'>): ReactNode {
  const connection = useConnectNotion();

  return (
    <CredentialSheet
      visible={visible}
      title={t('integrations.notion.connect')}
      onClose={onClose}
      field={{
        label: t('integrations.notion.token'),
        placeholder: t('integrations.notion.tokenPlaceholder'),
      }}
      schema={notionConnectionSchema.shape.token}
      invalidMessage={t('integrations.notion.invalidToken')}
      onConnect={(token) => connection.mutateAsync({ token })}
    >
      <NumberedSteps steps={STEPS.map((step) => t(`integrations.notion.steps.${step}`))} />
    </CredentialSheet>
  );
}
