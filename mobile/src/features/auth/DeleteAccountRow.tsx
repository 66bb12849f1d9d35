import { useState, type ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function DeleteAccountRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="user-x"
        color="danger"
        title={t('auth.deleteAccount')}
        chevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteAccountSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
