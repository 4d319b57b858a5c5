/** The message of each server error code, and of the failures that the client detects itself. */
export const errors = {
  unexpected: 'Something went wrong. Please try again.',
  no_network: 'No network. Check your connection and try again.',
  timeout: 'The server took too long to answer. Please try again.',
  server_error: 'The server has a problem right now. Try again in a moment.',
  not_found: 'This is no longer available.',

  invalid_credentials: 'That email and password don’t match.',
  account_disabled: 'This account is disabled. Ask your administrator.',
  invalid_code: 'That code isn’t right. Check the email and try again.',
  too_many_attempts: 'Too many wrong codes. Start again to get a new one.',
  challenge_expired: 'This code has expired. Start again to get a new one.',
  token_expired: 'Your session has expired. Sign in again; your drafts are kept.',
  session_ended: 'Your session has ended. Sign in again; your drafts are kept.',
  device_revoked: 'This device was removed from your account. Sign in to use it again.',

  already_decided: 'Already decided',
  comment_required: 'Add a comment to say why.',
  invalid_values: 'Some fields need your attention.',
  no_approver: 'Nobody can approve this request. Ask your administrator.',

  insufficient_balance: 'You don’t have enough days left for this request.',
  leave_overlap: 'You already have leave on some of these dates.',
  no_working_days: 'These dates contain no working days.',
};
