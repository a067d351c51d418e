import { requestBooking } from '../support/bookings';
import { captureScreen, captureState, signInAsNewOwner, signInAsOwner } from './support';

captureScreen('home', { signIn: signInAsOwner, url: '/', isScrollable: true });
captureState('home-empty', { signIn: signInAsNewOwner, url: '/' });
captureScreen('home-first-pet', {
  signIn: ({ actors }) => actors.createOwnerWithPet(),
  url: '/',
  states: ['content', 'small'],
});
captureState('home-request-afternoon', {
  signIn: async ({ actors, server }) => {
    await server.advanceClock({ hours: 6 });
    const owner = await actors.createOwnerWithPet({}, { name: 'Hannah Reid' });
    await requestBooking(owner, await actors.createVerifiedVet());
    return owner;
  },
  url: '/',
});
