import { useCurrentUser } from './useCurrentUser';

/** Returns today's date in the organization's time zone, as YYYY-MM-DD. */
export function useToday(): string {
  const { timeZone } = useCurrentUser().organization;
  const [month, day, year] = new Date()
    .toLocaleDateString('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' })
    .split('/');
  return `${year}-${month}-${day}`;
}
