export const errors = {
  offline: 'You are offline. Connect and try again.',
  unavailable: 'Our server is not answering. Try again in a moment.',
  internal: 'Something went wrong on our side. Try again.',
  invalid_request: 'Something in that was not accepted. Check it and try again.',
  invalid_signature: 'That could not be verified.',
  too_large: 'That is too much to send at once.',
  rate_limited: 'Too many requests. Wait a minute and try again.',
  not_found: 'This is no longer available.',
  unauthorized: 'Please sign in again.',
  session_ended: 'You have been signed out. Please sign in again.',
  sign_in_rejected: 'Google sign-in did not work. Try again.',
  deletion_pending:
    'You asked us to delete this account. Signing in calls that off and keeps your data.',
  no_credits: 'You have no credits left.',
  daily_limit: 'Daily limit reached. It resets at midnight.',
  vip_required: 'This is part of VIP.',
  info_limit: 'You have opened all of today’s free matches. More come at midnight.',
  tracking_limit: 'You are tracking as many matches as your plan allows.',
  video_limit: 'You have watched all of today’s videos. More come at midnight.',
  videos_not_offered: 'Your plan has no ads.',
  match_cancelled: 'This match was cancelled, so it cannot be analysed. Nothing was spent.',
  key_reused: 'That analysis was already saved with other values. Look in your analyses.',
  match_not_rated:
    'This match’s estimate is still being prepared. Try again in a minute. Nothing was spent.',
  inputs_outdated:
    'Newer results have come in, so the matches below were filled in again. Nothing was spent.',
  odds_required: 'Enter the odds for home, draw and away.',
  odds_incomplete: 'Some of these odds are missing. Fill in the whole set.',
  odds_implausible:
    'These odds do not fit together: their chances add up to far more or less than 100%.',
  purchase_invalid: 'The store could not confirm this purchase.',
  purchase_belongs_to_another:
    'This subscription belongs to another account. Sign in with that one to use it.',
  store_unavailable:
    'The store is not answering. Your purchase is safe, and we will check it again.',
} as const;
