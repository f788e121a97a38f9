import { router } from 'expo-router';

/** A screen that was opened by a link has nothing behind it, so it goes to `fallback`. */
export function goBack(fallback = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
