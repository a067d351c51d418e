import {
  captureScreen,
  captureState,
  signInAsNewOwner,
  signInAsOwner,
  signInAsPendingVet,
  signInAsVet,
} from './support';

captureScreen('owner-profile', { signIn: signInAsOwner, url: '/profile' });
captureState('owner-profile-empty', { signIn: signInAsNewOwner, url: '/profile' });
captureScreen('vet-profile', { signIn: signInAsVet, url: '/profile', isScrollable: true });
captureState('vet-profile-pending', { signIn: signInAsPendingVet, url: '/profile' });
captureState('sign-out', {
  signIn: signInAsOwner,
  url: '/profile',
  preparePage: (page) => page.getByRole('button', { name: 'Sign out' }).click(),
});
