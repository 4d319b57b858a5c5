/** Returns the API address of a release build, and refuses one that is not encrypted. */
export function getReleaseApiUrl(apiUrl = process.env.EXPO_PUBLIC_API_URL): string {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, received "${apiUrl ?? ''}"`);
  }
  return apiUrl;
}
