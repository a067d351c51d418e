import { captureScreen, captureState, signInAsNewOwner, signInAsOwner, signInAsVet } from './support';

captureScreen('inbox', { signIn: signInAsOwner, url: '/notifications' });
captureState('inbox-empty', { signIn: signInAsNewOwner, url: '/notifications' });
captureState('inbox-vet', {
  signIn: signInAsVet,
  url: '/notifications',
  permissions: { notifications: 'undetermined' },
});
