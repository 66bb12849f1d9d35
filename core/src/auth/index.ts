export * from './signIn';
export * from './socialSignIn';
