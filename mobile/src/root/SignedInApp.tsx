import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { THEME_PREFERENCE } from '../features/settings/themePreference';
import { FirstSyncScreen } from '../features/sync/FirstSyncScreen';
import { FormatterProvider } from '../i18n';
import { AppShell } from '../navigation/AppShell';
import type { Account } from '../store/account';
import {
  CurrentAccountContext,
  useAccountQuery,
  useAccountState,
  useDeviceValue,
} from '../store/hooks';
import { ThemeProvider } from '../theme';
import { QueryProvider } from './QueryProvider';

function AccountContent(): ReactNode {
  const [themePreference] = useDeviceValue(THEME_PREFERENCE);
  const isInitialized = useAccountState(({ replica }) => replica.isInitialized);
  const formatterOptions = useAccountQuery(({ timeZone, today, settings }) => ({
    timeZone,
    today,
    clockFormat: settings.clockFormat,
    weekStart: settings.weekStart,
  }));

  return (
    <ThemeProvider preference={themePreference}>
      <FormatterProvider {...formatterOptions}>
        {isInitialized ? <AppShell /> : <FirstSyncScreen />}
      </FormatterProvider>
    </ThemeProvider>
  );
}

export function SignedInApp({ account }: { account: Account }): ReactNode {
  return (
    <CurrentAccountContext value={account}>
      <Provider store={account.store}>
        <QueryProvider>
          <AccountContent />
        </QueryProvider>
      </Provider>
    </CurrentAccountContext>
  );
}
