import { test } from 'vitest';
import type { Backend } from '../support/backends';
import { createEmail } from '../support/email';
import { ProtocolClient } from '../support/protocolClient';

type Fixtures = {
  backend: Backend;
  /** A new account. */
  phone: ProtocolClient;
  /** A second device of the same account. */
  tablet: ProtocolClient;
  /** Another user, in New York, who is a member of that account's Work project. */
  member: ProtocolClient;
  nonMember: ProtocolClient;
};

export const LOCATION_FIELDS = {
  type: 'location',
  lat: 52.5,
  lng: 13.4,
  trigger: 'arrive',
} as const;

export function createContractTest(getBackend: () => Backend) {
  return test.extend<Fixtures>({
    backend: ({ task: _task }, use) => use(getBackend()),
    phone: async ({ backend }, use) => use(await ProtocolClient.signIn(backend)),
    tablet: async ({ phone }, use) => use(await phone.addDevice()),
    nonMember: async ({ backend }, use) => use(await ProtocolClient.signIn(backend)),
    member: async ({ backend, phone }, use) => {
      const member = await ProtocolClient.signIn(backend, createEmail(), 'America/New_York');
      await phone.setWorkMembers(member);
      await use(member);
    },
  });
}

export type ContractTest = ReturnType<typeof createContractTest>;
