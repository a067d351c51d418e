import { captureScreen, captureState, signInAsOwner, signInAsPendingVet, signInAsVet } from './support';

captureScreen('settings', {
  signIn: signInAsOwner,
  url: '/settings',
  states: ['content', 'offline', 'small'],
  isScrollable: true,
});
captureState('settings-notifications-blocked', {
  signIn: signInAsOwner,
  url: '/settings',
  permissions: { notifications: 'blocked' },
});

captureScreen('edit-details', {
  signIn: signInAsOwner,
  url: '/profile/edit',
  states: ['content', 'offline', 'small'],
});
captureState('edit-details-validation', {
  signIn: signInAsOwner,
  url: '/profile/edit',
  preparePage: async (page) => {
    await page.getByRole('textbox', { name: 'Name' }).clear();
    await page.getByRole('button', { name: 'Save' }).click();
  },
});

captureScreen('delete-owner', {
  signIn: signInAsOwner,
  url: '/settings/delete-account',
  states: ['content', 'small'],
});
captureScreen('delete-vet', { signIn: signInAsVet, url: '/settings/delete-account' });
captureState('delete-confirmation', {
  signIn: signInAsPendingVet,
  url: '/settings/delete-account',
  preparePage: (page) => page.getByRole('button', { name: 'Delete my account' }).click(),
});

captureState('privacy-notice', { url: '/privacy' });
captureState('terms', { url: '/terms' });
