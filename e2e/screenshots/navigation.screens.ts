import { captureScreen } from './support';

captureScreen('not-found', { actor: 'owner', url: '/no-such-screen', states: ['content', 'small'] });
