import type { Tone } from '@/theme/colors';

/** The statuses of flows, steps and leave requests. A name has one meaning across all three. */
export const STATUS_TONES = {
  draft: 'neutral',
  waiting: 'neutral',
  pending: 'warning',
  approved: 'success',
  completed: 'success',
  declined: 'danger',
  rejected: 'danger',
  skipped: 'neutral',
  cancelled: 'neutral',
  withdrawn: 'neutral',
} satisfies Record<string, Tone>;

export type RequestStatus = keyof typeof STATUS_TONES;
