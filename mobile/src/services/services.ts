import { createContext, useContext, type ComponentType } from 'react';
import type { Account } from '../store/account';
import type { AccountManagerOptions } from '../store/accountManager';
import type { Billing } from './billing';
import type { SignInSheets } from './socialSignIn';
import type { SoundPlayer } from './sounds';
import type { AcquireWakeLock } from './wakeLock';

/** Everything that an entry point supplies. A capability that the platform lacks is `null`. */
export type Services = AccountManagerOptions & {
  soundPlayer: SoundPlayer;
  acquireWakeLock: AcquireWakeLock;
  signInSheets: SignInSheets;
  createBilling: (account: Account) => Billing;
  /** Components that the entry point adds to the end of a screen. */
  slots: {
    SignInFooter?: ComponentType;
    MoreFooter?: ComponentType;
    CalendarIntegrationFooter?: ComponentType;
  };
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext value');
  return services;
}
