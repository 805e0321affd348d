import { router } from 'expo-router';

/** Returns to the previous screen, or to the Pad when a link opened the current one. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
