import { formatCount } from '../text/format';
import { DAY_MS } from '../time/calendar';

export const INVITATION_LIFETIME_DAYS = 14;

export function isExpired(invitation, now) {
  return invitation.expiresAt <= now;
}

export function describeExpiry(invitation, now) {
  if (isExpired(invitation, now)) {
    return 'expired';
  }
  const dayCount = Math.round((invitation.expiresAt - now) / DAY_MS);
  return dayCount === 0 ? 'expires soon' : `expires in ${formatCount(dayCount, 'day')}`;
}
