/** Keyed by API error code. */
export const errors = {
  UNKNOWN: 'That did not work. Please try again.',
  UNREACHABLE: 'Nowlane cannot be reached. Check your connection and try again.',
  RATE_LIMITED: 'Too many tries for now. Please wait a few minutes.',
  MAIL_UNAVAILABLE: 'We could not send the e-mail. Please try again in a moment.',
  INVALID_CODE: 'That code is not right. Check the latest e-mail.',
  CODE_EXPIRED: 'That code has expired. Send a new one.',
  TOO_MANY_ATTEMPTS: 'Too many tries with this code. Send a new one.',
  INVITE_CLOSED: 'This invitation is no longer open.',
  ALREADY_MEMBER: 'This person is already in the project.',
  RECEIPT_INVALID: 'The store did not confirm this purchase.',
  RECEIPT_USED: 'This purchase belongs to another Nowlane account.',
  BILLING_UNAVAILABLE: 'Purchases are not available right now.',
  PLAN_REQUIRED: 'This needs Nowlane Pro.',
  LIMIT_EXCEEDED: 'This goes past a limit of your account.',
  FORBIDDEN: 'You no longer have permission for this.',
  NOT_FOUND: 'It was deleted, or is no longer shared with you.',
} as const;
