import type { SocialCredential } from '@nowlane/core';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, formatFullName, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { SignInSheets } from './socialSignIn';

const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

async function presentAppleSheet(): Promise<SocialCredential | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('The Apple credential lacks identityToken or authorizationCode');
    }
    const displayName = fullName?.givenName ? formatFullName(fullName) : undefined;
    return { provider: 'apple', identityToken, authorizationCode, nonce, displayName };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}

async function presentGoogleSheet(): Promise<SocialCredential | null> {
  GoogleSignin.configure({ webClientId, iosClientId });
  await GoogleSignin.hasPlayServices();
  // Android would otherwise reuse the previous account without showing the sheet.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  if (!response.data.idToken) throw new Error('The Google credential lacks idToken');
  return { provider: 'google', identityToken: response.data.idToken };
}

export const signInSheets: SignInSheets = {
  apple: Platform.OS === 'ios' ? presentAppleSheet : null,
  google: webClientId && (Platform.OS !== 'ios' || iosClientId) ? presentGoogleSheet : null,
};
