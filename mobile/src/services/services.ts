import { createContext, useContext, type ComponentType } from 'react';
import type { LiveChannel } from '../api/liveChannel';
import type { Account } from '../store/account';
import type { AccountManagerOptions } from '../store/accountManager';
import type { BackgroundSync } from './backgroundSync';
import type { Billing } from './billing';
import type { Files } from './files';
import type { ListenForEntries } from './externalEntry';
import type { LiveActivity } from './liveActivity/types';
import type { Geofencing } from './location/geofencing';
import type { Locator } from './location/locator';
import type { Places } from './location/places';
import type { Notifier } from './notifications/types';
import type { Push } from './push';
import type { SignInSheets } from './socialSignIn';
import type { SoundPlayer } from './sounds';
import type { AcquireWakeLock } from './wakeLock';
import type { HomeWidgets } from './widgets/types';

/** Everything that an entry point supplies. A capability that the platform lacks is `null`. */
export type Services = AccountManagerOptions & {
  soundPlayer: SoundPlayer;
  acquireWakeLock: AcquireWakeLock;
  signInSheets: SignInSheets;
  createBilling: (account: Account) => Billing;
  notifier: Notifier;
  createPush: (liveChannel: LiveChannel) => Push;
  backgroundSync: BackgroundSync | null;
  places: Places;
  locator: Locator;
  geofencing: Geofencing | null;
  files: Files;
  homeWidgets: HomeWidgets | null;
  liveActivity: LiveActivity | null;
  listenForEntries: ListenForEntries;
  /** Components that the entry point adds to the end of a screen. */
  slots: {
    SignInFooter?: ComponentType;
    MoreFooter?: ComponentType;
    CalendarIntegrationFooter?: ComponentType;
    NotionIntegrationFooter?: ComponentType;
  };
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext value');
  return services;
}
