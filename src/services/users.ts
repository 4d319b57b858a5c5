import { apiClient, getAuthorizationHeaders } from './client';
import type { Profile, ProfileUpdate } from './generated';

/** Fetches the profile of `token`'s user, by default the signed-in one. */
export async function fetchProfile(token?: string): Promise<Profile> {
  return (await apiClient.get<Profile>('/me', { headers: getAuthorizationHeaders(token) })).data;
}

export async function updateProfile(changes: ProfileUpdate): Promise<Profile> {
  return (await apiClient.patch<Profile>('/me', changes)).data;
}
