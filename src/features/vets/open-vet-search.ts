import { router } from 'expo-router';

/** Closes the screens above the tabs, and selects the Vets tab. */
export function openVetSearch(): void {
  router.dismissTo('/vets');
}
