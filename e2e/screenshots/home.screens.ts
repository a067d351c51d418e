import { captureScreen, captureState, signInAsNewOwner, signInAsOwner } from './support';

captureScreen('home', { signIn: signInAsOwner, url: '/', isScrollable: true });
captureState('home-empty', { signIn: signInAsNewOwner, url: '/' });
captureState('home-first-pet', { signIn: ({ actors }) => actors.createOwnerWithPet(), url: '/' });
