import { captureScreen, captureState } from './support';

captureScreen('home', { actor: 'owner', url: '/', isScrollable: true });
captureState('home-empty', { actor: ({ actors }) => actors.createOwner(), url: '/' });
captureState('home-first-pet', { actor: ({ actors }) => actors.createOwnerWithPet(), url: '/' });
