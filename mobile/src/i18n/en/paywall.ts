export const paywall = {
  title: 'Nowlane Pro',
  headline: 'Do more with Pro',
  paidHeadline: 'You have Nowlane Pro',
  daysLeft_one: '{{count}} day left in your trial',
  daysLeft_other: '{{count}} days left in your trial',
  trialEnded: 'Your trial has ended',
  planEnded: 'Your plan has ended',
  activePlan: {
    monthly: 'Monthly plan, active until {{date}}',
    yearly: 'Yearly plan, active until {{date}}',
    lifetime: 'Lifetime plan, yours for good',
  },
  proAdds: 'What Pro adds',
  proIncludes: 'In your plan',
  alwaysFree:
    'Tasks, time reminders, focus and sync are always free. Everything you made stays yours to edit.',

  manageSubscription:
    'You can cancel a subscription where you bought it. Buying Lifetime does not cancel it for you.',
  changePlan: 'See other plans',
  choosePlan: 'Choose a plan',
  plans: { monthly: 'Monthly', yearly: 'Yearly', lifetime: 'Lifetime' },
  periods: { monthly: 'a month', yearly: '{{price}} a month', lifetime: 'paid once' },
  saving: 'Save {{percent}}%',
  terms: {
    monthly: '{{price}} today, then every month until you cancel.',
    yearly: '{{price}} today, then every year until you cancel.',
    lifetime: '{{price}} today, and never again.',
  },
  plansFailed: 'The plans could not be loaded',

  purchase: 'Purchase',
  purchasing: 'Purchasing…',
  restore: 'Restore',
  purchased: 'Nowlane Pro is on. Thank you!',
  restored: 'Your plan is restored',
  notices: {
    slow: 'This is taking longer than usual.',
    cancelled: 'Purchase cancelled. You were not charged.',
    declined: 'The payment did not go through. You were not charged.',
    unavailable: 'Purchases are not available here. Whoever runs your Nowlane can give you a plan.',
    nothingToRestore: 'We found no active purchase for this account.',
  },
  chargedHint: 'If you were charged, tap Restore.',
} as const;
