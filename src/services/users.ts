import { apiClient, getAuthorizationHeaders } from './client';
import type { PageColleague, Profile, ProfileUpdate } from './generated';

/** Fetches the profile of `token`'s user, by default the signed-in one. */
export async function fetchProfile(token?: string): Promise<Profile> {
  return (await apiClient.get<Profile>('/me', { headers: getAuthorizationHeaders(token) })).data;
}

export async function updateProfile(changes: ProfileUpdate): Promise<Profile> {
  return (await apiClient.patch<Profile>('/me', changes)).data;
}

export async function searchColleagues(searchText: string): Promise<PageColleague> {
  return (await apiClient.get<PageColleague>('/users', { params: { searchText } })).data;
}
