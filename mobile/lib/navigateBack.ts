import { router } from 'expo-router';

/** Goes back, or to Today when a link or an alert opened this screen first. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
