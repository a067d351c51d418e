import { router, type Href } from 'expo-router';

/** Pops the current screen, or replaces it with `fallbackHref` when a deep link left no history. */
export function goBack(fallbackHref: Href): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(fallbackHref);
  }
}
