import type { Actors } from '../support';
import { transitionBooking } from '../support/bookings';
import {
  captureScreen,
  captureState,
  getDemoId,
  pressButton,
  signInAsNewOwner,
  signInAsOwner,
  signInAsVet,
} from './support';

const FREE_SLOT = '2027-04-10T10:00:00.000Z';
const BOOK_URL = `/book/${getDemoId('amara')}`;
const PREFILLED_BOOK_URL = `${BOOK_URL}?petId=${getDemoId('biscuit')}&startsAt=${FREE_SLOT}&reason=Limping on back leg`;

function getBookingUrl(key: string) {
  return `/bookings/${getDemoId(key)}`;
}

async function bookAmara(actors: Actors, email: string, petKey: string) {
  const { api } = await actors.signInAs(email);
  await api.POST('/bookings', {
    body: { vetId: getDemoId('amara'), petId: getDemoId(petKey), startsAt: FREE_SLOT },
  });
}

captureScreen('book', { signIn: signInAsOwner, url: PREFILLED_BOOK_URL });
captureState('book-instant', { signIn: signInAsOwner, url: `/book/${getDemoId('jonas')}` });
captureState('book-other-zone', { signIn: signInAsOwner, url: `/book/${getDemoId('rachel')}` });
captureState('book-no-pet', { signIn: signInAsNewOwner, url: BOOK_URL });
captureState('book-day-off', {
  signIn: signInAsOwner,
  url: PREFILLED_BOOK_URL,
  preparePage: (page) => page.getByRole('radio', { name: 'Sun 11, Off' }).click(),
});
captureState('book-within-2-hours', {
  signIn: signInAsOwner,
  url: `${BOOK_URL}?petId=${getDemoId('clover')}&startsAt=2027-04-05T08:30:00.000Z`,
});
captureState('book-slot-taken', {
  signIn: signInAsOwner,
  url: PREFILLED_BOOK_URL,
  async preparePage(page, { actors }) {
    await page.getByRole('button', { name: /^Request/ }).waitFor();
    await bookAmara(actors, 'zoe@tailwell.test', 'hazel');
    await pressButton(page, /^Request/);
  },
});
captureState('book-no-slots', {
  signIn: async (context) => {
    const vet = await signInAsVet(context);
    await vet.api.PUT('/me/availability', { body: { rules: [] } });
    return signInAsOwner(context);
  },
  url: BOOK_URL,
});
captureState('book-limit', {
  signIn: async (fixtures) => {
    await bookAmara(fixtures.actors, 'owner@tailwell.test', 'clover');
    return signInAsOwner(fixtures);
  },
  url: BOOK_URL,
});

captureScreen('bookings', { signIn: signInAsOwner, url: '/bookings' });
captureScreen('bookings-past', {
  signIn: signInAsOwner,
  url: '/bookings',
  states: ['content', 'small'],
  preparePage: (page) => page.getByRole('radio', { name: 'Past' }).click(),
});
captureState('bookings-empty', { signIn: signInAsNewOwner, url: '/bookings' });

captureScreen('booking', { signIn: signInAsOwner, url: getBookingUrl('miso-requested') });
captureScreen('booking-completed', {
  signIn: signInAsOwner,
  url: getBookingUrl('biscuit-completed'),
  states: ['full'],
});
captureState('booking-confirmed', {
  signIn: signInAsOwner,
  url: getBookingUrl('biscuit-confirmed'),
  permissions: { notifications: 'undetermined' },
});
captureState('booking-rated', { signIn: signInAsOwner, url: getBookingUrl('clover-completed') });
captureState('booking-declined', { signIn: signInAsOwner, url: getBookingUrl('miso-declined') });
captureState('booking-expired', { signIn: signInAsOwner, url: getBookingUrl('clover-expired') });
captureState('booking-cancelled-by-vet', {
  signIn: async (context) => {
    const vet = await signInAsVet(context);
    await transitionBooking(vet, getDemoId('biscuit-confirmed'), 'cancelled', 'Called to an emergency');
    return signInAsOwner(context);
  },
  url: getBookingUrl('biscuit-confirmed'),
});
captureState('booking-menu', {
  signIn: signInAsOwner,
  url: getBookingUrl('biscuit-confirmed'),
  preparePage: (page) => pressButton(page, 'More options'),
});
captureState('booking-within-2-hours', {
  signIn: async (fixtures) => {
    await fixtures.server.setTime('2027-04-06T08:30:00Z');
    return signInAsOwner(fixtures);
  },
  url: getBookingUrl('biscuit-confirmed'),
});
captureScreen('booking-cancel', {
  signIn: signInAsOwner,
  url: getBookingUrl('biscuit-confirmed'),
  states: ['content', 'small'],
  preparePage: (page) => pressButton(page, 'Cancel booking'),
});

captureScreen('reschedule', {
  signIn: signInAsOwner,
  url: `${getBookingUrl('biscuit-confirmed')}/reschedule`,
  states: ['content', 'small'],
  preparePage: (page) => page.getByRole('radio', { name: '14:30' }).click(),
});
captureScreen('reschedule-form', {
  signIn: signInAsOwner,
  url: `${getBookingUrl('biscuit-confirmed')}/reschedule`,
  states: ['loading', 'error', 'offline'],
});
captureState('booking-moved', {
  signIn: signInAsOwner,
  url: `${getBookingUrl('biscuit-confirmed')}/reschedule`,
  async preparePage(page) {
    await page.getByRole('radio', { name: '14:30' }).click();
    await pressButton(page, /^Move to/);
    await page.getByText(/^Moved from/).waitFor();
  },
});
