import { captureScreen, signInAsOwner } from './support';

captureScreen('not-found', { signIn: signInAsOwner, url: '/no-such-screen', states: ['content', 'small'] });
