import type { SignInResponse } from '@nowlane/core';
import { requestSignInCode, verifySignInCode } from '@nowlane/mobile/src/api/auth';
import { createHttpClient } from '@nowlane/mobile/src/api/httpClient';

export type ReceivedMail = { subject: string; text: string };

/** Returns the messages that the dev inbox holds for `email`, newest first. */
export async function fetchMail(apiUrl: string, email: string): Promise<ReceivedMail[]> {
  return (
    await createHttpClient(apiUrl).get<ReceivedMail[]>('/dev/mail', { params: { to: email } })
  ).data;
}

export async function fetchSignInCode(apiUrl: string, email: string): Promise<string> {
  const [latestMail] = await fetchMail(apiUrl, email);
  const code = latestMail?.subject.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`The latest message to ${email} holds no sign-in code`);
  return code;
}

/** Signs in through the production routes, reading the code from the dev inbox. */
export async function signInThroughInbox(
  apiUrl: string,
  email: string,
  timezone: string,
): Promise<SignInResponse> {
  const http = createHttpClient(apiUrl);
  await requestSignInCode(http, { email });
  return verifySignInCode(http, { email, timezone, code: await fetchSignInCode(apiUrl, email) });
}
