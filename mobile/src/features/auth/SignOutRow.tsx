import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n';
import { useAccount, useAccountManager } from '../../store/hooks';
import { selectUnsentMutations } from '../../store/sync/syncRound';
import { SPACING } from '../../theme';

export function SignOutRow(): ReactNode {
  const { store, requestSync } = useAccount();
  const accountManager = useAccountManager();
  const [unsentCount, setUnsentCount] = useState(0);
  const signOut = useMutation({
    async mutationFn() {
      if (!store.getState().status.isOffline) await requestSync();
      const count = selectUnsentMutations(store.getState()).length;
      if (count > 0) setUnsentCount(count);
      else await accountManager.signOut('unsentChanges');
    },
  });

  return (
    <>
      <ListRow
        icon="log-out"
        title={t('auth.signOut')}
        chevron={false}
        disabled={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
      <Sheet
        visible={unsentCount > 0}
        title={t('auth.unsentTitle', { count: unsentCount })}
        subtitle={t('auth.unsentMessage')}
        onClose={() => setUnsentCount(0)}
        contentStyle={{ gap: SPACING.sm }}
      >
        <Button
          label={t('auth.keepAndSignOut')}
          onPress={() => void accountManager.signOut('unsentChanges')}
        />
        <Button
          variant="danger"
          label={t('auth.discardAndSignOut')}
          onPress={() => void accountManager.signOut('nothing')}
        />
      </Sheet>
    </>
  );
}
