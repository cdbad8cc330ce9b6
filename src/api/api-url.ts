export function requireApiUrl(url: string | undefined, { isRelease }: { isRelease: boolean }): string {
  if (!url) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address before building the app.");
  if (isRelease && !url.startsWith('https://')) throw new Error('A release build needs an https API address.');
  return url.replace(/\/$/, '');
}
