import { captureScreen, captureState } from './support';

captureScreen('settings', {
  actor: 'owner',
  url: '/settings',
  states: ['content', 'offline', 'small'],
  isScrollable: true,
});
captureState('settings-notifications-blocked', {
  actor: 'owner',
  url: '/settings',
  permissions: { notifications: 'blocked' },
});

captureScreen('edit-details', {
  actor: 'owner',
  url: '/profile/edit',
  states: ['content', 'offline', 'small'],
});
captureState('edit-details-validation', {
  actor: 'owner',
  url: '/profile/edit',
  preparePage: async (page) => {
    await page.getByRole('textbox', { name: 'Name' }).clear();
    await page.getByRole('button', { name: 'Save' }).click();
  },
});

captureScreen('delete-owner', {
  actor: 'owner',
  url: '/settings/delete-account',
  states: ['content', 'small'],
});
captureScreen('delete-vet', { actor: 'vet', url: '/settings/delete-account' });
captureState('delete-confirmation', {
  actor: 'pendingVet',
  url: '/settings/delete-account',
  preparePage: (page) => page.getByRole('button', { name: 'Delete my account' }).click(),
});

captureState('privacy-notice', { actor: null, url: '/privacy' });
captureState('terms', { actor: null, url: '/terms' });
