import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { CredentialStore } from '../store/accountManager';

const TOKEN_KEY = 'nowlane.token';

/** Kept outside the keychain, which persists after an uninstall on iOS: a reinstall starts signed out. */
const USER_ID_KEY = 'nowlane.userId';

/** Background tasks read the token while the phone is locked. No backup moves it to another device. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const credentialStore: CredentialStore = {
  async readCredentials() {
    const [userId, token] = await Promise.all([
      AsyncStorage.getItem(USER_ID_KEY),
      SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
    ]);
    return userId && token ? { userId, token } : null;
  },
  async writeCredentials(credentials) {
    await AsyncStorage.removeItem(USER_ID_KEY);
    if (!credentials) return SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
    await SecureStore.setItemAsync(TOKEN_KEY, credentials.token, KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(USER_ID_KEY, credentials.userId);
  },
};
