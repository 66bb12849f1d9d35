import { randomInt } from 'node:crypto';
import {
  MINUTE_MS,
  ServiceError,
  SIGN_IN_ATTEMPT_LIMIT,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
  toEpochMs,
  toInstant,
  type SignInResponse,
  type VerifyRequest,
} from '@nowlane/core';
import type { ServerContext } from '../context';
import { consumeCode, recordAttempt, replaceCode } from '../repositories/signInCode.repository';
import { signInAccount } from './session.service';

export async function sendSignInCode(context: ServerContext, email: string): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeHash = await context.codeHasher.hashCode(code);
  // Sending comes first, so that a mail failure leaves an earlier code valid.
  await context.mailer.sendMail({
    to: email,
    subject: `${code} is your Nowlane code`,
    text: [
      `Your Nowlane sign-in code is ${code}.`,
      `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`,
      "If you didn't ask for it, you can ignore this message.",
    ].join('\n\n'),
  });
  const expiresAt = toInstant(toEpochMs(context.getNow()) + SIGN_IN_CODE_LIFETIME_MIN * MINUTE_MS);
  await replaceCode(context.pool, email, codeHash, expiresAt);
}

function createExpiredError(): ServiceError {
  return new ServiceError('CODE_EXPIRED', 'The code has expired or was used; request a new one');
}

export async function verifySignInCode(
  context: ServerContext,
  { email, code, timezone }: VerifyRequest,
): Promise<SignInResponse> {
  const stored = await recordAttempt(context.pool, email);
  if (!stored || stored.expiresAt <= context.getNow()) throw createExpiredError();

  const remainingAttemptCount = SIGN_IN_ATTEMPT_LIMIT - stored.attemptCount;
  if (remainingAttemptCount < 0) {
    throw new ServiceError(
      'TOO_MANY_ATTEMPTS',
      `A code allows ${SIGN_IN_ATTEMPT_LIMIT} attempts; request a new one`,
    );
  }
  if (!(await context.codeHasher.compareCode(code, stored.codeHash))) {
    throw new ServiceError('INVALID_CODE', 'The code does not match', {
      details: { remainingAttemptCount },
    });
  }
  if (!(await consumeCode(context.pool, email, stored.codeHash))) throw createExpiredError();
  return signInAccount(context, { email, timezone });
}
