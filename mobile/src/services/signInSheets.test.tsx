import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: {},
  formatFullName: ({ givenName }) => givenName,
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'nonce',
  digestStringAsync: (algorithm, text) => `${algorithm}(${text})`,
}));

process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web-client';
const { signInSheets } = require('./signInSheets');

if (Platform.OS === 'ios') {
  test('Google needs an iOS client id', () => {
    expect(signInSheets.google).toBeNull();
  });

  test('Apple receives the digest of the nonce that the server receives', async () => {
    const tokens = { identityToken: 'token', authorizationCode: 'code' };
    signInAsync.mockResolvedValueOnce({ ...tokens, fullName: { givenName: 'Ada' } });
    expect(await signInSheets.apple()).toEqual({
      ...tokens,
      provider: 'apple',
      nonce: 'nonce',
      displayName: 'Ada',
    });
    expect(signInAsync.mock.lastCall[0].nonce).toBe('SHA-256(nonce)');
  });

  test("closing Apple's sheet is not an error", async () => {
    signInAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));
    expect(await signInSheets.apple()).toBeNull();
  });
} else {
  test('Apple has no sheet', () => {
    expect(signInSheets.apple).toBeNull();
  });

  test.each([
    [
      { type: 'success', data: { idToken: 'token' } },
      { provider: 'google', identityToken: 'token' },
    ],
    [{ type: 'cancelled', data: null }, null],
  ])("converts Google's response %j", async (response, expectedCredential) => {
    GoogleSignin.signIn.mockResolvedValueOnce(response);
    expect(await signInSheets.google()).toEqual(expectedCredential);
  });
}
