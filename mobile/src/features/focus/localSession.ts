import { startSession, type SessionDraft } from '@nowlane/core';
import type { Account } from '../../store/account';
import type { DeviceValue } from '../../store/deviceValues';

const LOCAL_SESSION_ID: DeviceValue<string | null> = {
  key: 'localFocusSessionId',
  defaultValue: null,
};

/**
 * Commits `startSession` and records that this device created the session. Returns false if the
 * running session continues instead.
 */
export function startLocalSession(account: Account, draft: SessionDraft): boolean {
  const { changes } = account.commit((context) => startSession(context, draft));
  const creation = changes.find(({ operation }) => operation === 'create');
  if (creation) account.setDeviceValue(LOCAL_SESSION_ID, creation.id);
  return creation !== undefined;
}

export function isLocalSession(account: Account, sessionId: string): boolean {
  return account.getDeviceValue(LOCAL_SESSION_ID) === sessionId;
}
