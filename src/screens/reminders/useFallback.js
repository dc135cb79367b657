import { useProfile } from '@api/profile';

/** How a reminder comes when no phone shows it: 'sms', 'email', or 'none' when turned off. */
export function useFallback() {
  const { data: profile } = useProfile();
  if (profile?.smsReminders === false) return 'none';
  return profile?.phoneProven === false ? 'email' : 'sms';
}
