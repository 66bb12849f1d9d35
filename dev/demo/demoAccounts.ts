export type DemoAccount = { email: string; displayName: string; label: string };

export const DEMO_ACCOUNTS = {
  owner: { email: 'alex@nowlane.test', displayName: 'Alex Morgan', label: 'Owner' },
  collaborator: { email: 'sam@nowlane.test', displayName: 'Sam Rivera', label: 'Collaborator' },
  expiredTrial: {
    email: 'robin@nowlane.test',
    displayName: 'Robin Okafor',
    label: 'Expired trial',
  },
} satisfies Record<string, DemoAccount>;
