import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import type { Profile } from '@/services/generated';
import { fetchProfile, searchColleagues, updateProfile } from '@/services/users';
import { updateSession } from '@/stores/session';

import { queryKeys } from './queryKeys';

function storeProfile(user: Profile): Profile {
  updateSession(user.id, { user });
  return user;
}

/** Keeps the session's profile current. Screens read it with `useCurrentUser`. */
export function useProfileQuery() {
  return useQuery({
    queryKey: queryKeys.profile,
    queryFn: async () => storeProfile(await fetchProfile()),
  });
}

export function useUpdateProfile() {
  return useMutation({ mutationFn: updateProfile, onSuccess: storeProfile });
}

/** The first page of colleagues that match `searchText`. */
export function useColleagues(searchText: string) {
  return useQuery({
    queryKey: queryKeys.people(searchText),
    queryFn: () => searchColleagues(searchText),
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}
