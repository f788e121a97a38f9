import { router, useNavigation } from 'expo-router';

/** A screen that was opened by a link has nothing behind it, so it goes to `fallback`. */
export function goBack(fallback = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** For leaving once the server has answered. By then the member may have left, and another screen would close. */
export function useExit() {
  const navigation = useNavigation();
  return {
    back: (fallback?: string) => void (navigation.isFocused() && goBack(fallback)),
    to: (href: string) => void (navigation.isFocused() && router.replace(href)),
  };
}
