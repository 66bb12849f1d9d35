export const entitlement = {
  pro: 'Pro',
  seePlans: 'See plans',
  features: {
    board: {
      name: 'Board view',
      locked: 'The board is part of Pro',
      description: 'Drag tasks between To do, Doing and Done.',
    },
    integrations: {
      name: 'Integrations',
      locked: 'Integrations are part of Pro',
      description: 'Connect Google Calendar and Notion.',
    },
    locationReminders: {
      name: 'Place reminders',
      locked: 'Place reminders are part of Pro',
      description: 'Get a reminder when you arrive or leave.',
    },
    collaboration: {
      name: 'Shared projects',
      locked: 'Sharing is part of Pro',
      description: 'Share a project and assign its tasks.',
    },
    insightsHistory: {
      name: 'Longer insights',
      locked: 'Older insights are part of Pro',
      description: 'See your progress beyond the last 7 days.',
    },
    customTemplates: {
      name: 'Your templates',
      locked: 'Your own templates are part of Pro',
      description: 'Save any checklist and use it again.',
    },
  },
} as const;
