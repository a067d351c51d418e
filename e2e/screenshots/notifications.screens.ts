import { captureScreen, captureState } from './support';

captureScreen('inbox', { actor: 'owner', url: '/notifications' });
captureState('inbox-empty', { actor: ({ actors }) => actors.createOwner(), url: '/notifications' });
captureState('inbox-vet', {
  actor: 'vet',
  url: '/notifications',
  permissions: { notifications: 'undetermined' },
});
