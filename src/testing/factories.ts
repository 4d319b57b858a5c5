import type { Profile } from '@/services/generated';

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
