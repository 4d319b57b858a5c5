import type { NotificationItem, Profile } from '@/services/generated';

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'user-maya',
    name: 'Maya Okafor',
    email: 'maya@alder.example',
    role: 'employee',
    isManager: false,
    manager: { id: 'user-lena', name: 'Lena Weber' },
    language: 'en',
    mailNotificationsEnabled: true,
    mustChangePassword: false,
    organization: { name: 'Alder & Finch', timeZone: 'Europe/London', weekendDays: [6, 7] },
    ...overrides,
  };
}

export function createNotification(overrides: Partial<NotificationItem> = {}): NotificationItem {
  return {
    id: 'notification-1',
    kind: 'step_assigned',
    refType: 'flow',
    refId: 'flow-1',
    actor: { id: 'user-daniel', name: 'Daniel Reyes' },
    subject: 'Expense claim',
    flowNumber: 1042,
    outcome: null,
    itemCount: null,
    isRead: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
