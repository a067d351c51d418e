import { captureScreen, captureState } from './support';

captureScreen('owner-profile', { actor: 'owner', url: '/profile' });
captureState('owner-profile-empty', { actor: ({ actors }) => actors.createOwner(), url: '/profile' });
captureScreen('vet-profile', { actor: 'vet', url: '/profile', isScrollable: true });
captureState('vet-profile-pending', { actor: 'pendingVet', url: '/profile' });
captureState('sign-out', {
  actor: 'owner',
  url: '/profile',
  preparePage: (page) => page.getByRole('button', { name: 'Sign out' }).click(),
});
