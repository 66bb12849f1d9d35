import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { Services } from '../services/services';
import { App } from './App';
import { startRuntime } from './startRuntime';

export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  const accountManager = startRuntime(services);
  registerRootComponent(() => <App services={services} accountManager={accountManager} />);
}
