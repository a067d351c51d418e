import type { Actors } from '../support';
import { captureScreen, captureState, getDemoId, pressButton } from './support';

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

captureScreen('book', { actor: 'owner', url: PREFILLED_BOOK_URL });
captureState('book-instant', { actor: 'owner', url: `/book/${getDemoId('jonas')}` });
captureState('book-other-zone', { actor: 'owner', url: `/book/${getDemoId('rachel')}` });
captureState('book-no-pet', { actor: ({ actors }) => actors.createOwner(), url: BOOK_URL });
captureState('book-day-off', {
  actor: 'owner',
  url: PREFILLED_BOOK_URL,
  preparePage: (page) => page.getByRole('radio', { name: 'Sun 11, Off' }).click(),
});
captureState('book-within-2-hours', {
  actor: 'owner',
  url: `${BOOK_URL}?petId=${getDemoId('clover')}&startsAt=2027-04-05T08:30:00.000Z`,
});
captureState('book-slot-taken', {
  actor: 'owner',
  url: PREFILLED_BOOK_URL,
  async preparePage(page, { actors }) {
    await page.getByRole('button', { name: /^Request/ }).waitFor();
    await bookAmara(actors, 'zoe@tailwell.test', 'hazel');
    await pressButton(page, /^Request/);
  },
});
captureState('book-limit', {
  async actor({ actors }) {
    await bookAmara(actors, 'owner@tailwell.test', 'clover');
    return actors.signInAs('owner@tailwell.test');
  },
  url: BOOK_URL,
});

captureScreen('bookings', { actor: 'owner', url: '/bookings' });
captureScreen('bookings-past', {
  actor: 'owner',
  url: '/bookings',
  states: ['content', 'small'],
  preparePage: (page) => page.getByRole('radio', { name: 'Past' }).click(),
});
captureState('bookings-empty', { actor: ({ actors }) => actors.createOwner(), url: '/bookings' });

captureScreen('booking', { actor: 'owner', url: getBookingUrl('miso-requested') });
captureScreen('booking-completed', {
  actor: 'owner',
  url: getBookingUrl('biscuit-completed'),
  states: ['full'],
});
captureState('booking-confirmed', {
  actor: 'owner',
  url: getBookingUrl('biscuit-confirmed'),
  permissions: { notifications: 'undetermined' },
});
captureState('booking-rated', { actor: 'owner', url: getBookingUrl('clover-completed') });
captureState('booking-declined', { actor: 'owner', url: getBookingUrl('miso-declined') });
captureState('booking-expired', { actor: 'owner', url: getBookingUrl('clover-expired') });
captureState('booking-within-2-hours', {
  async actor({ actors, server }) {
    await server.setTime('2027-04-06T08:30:00Z');
    return actors.signInAs('owner@tailwell.test');
  },
  url: getBookingUrl('biscuit-confirmed'),
});
captureScreen('booking-cancel', {
  actor: 'owner',
  url: getBookingUrl('biscuit-confirmed'),
  states: ['content', 'small'],
  preparePage: (page) => pressButton(page, 'Cancel booking'),
});

captureScreen('reschedule', {
  actor: 'owner',
  url: `${getBookingUrl('biscuit-confirmed')}/reschedule`,
  states: ['content', 'small'],
  preparePage: (page) => page.getByRole('radio', { name: '14:30' }).click(),
});
captureScreen('reschedule-form', {
  actor: 'owner',
  url: `${getBookingUrl('biscuit-confirmed')}/reschedule`,
  states: ['loading', 'error', 'offline'],
});
captureState('booking-moved', {
  actor: 'owner',
  url: `${getBookingUrl('biscuit-confirmed')}/reschedule`,
  async preparePage(page) {
    await page.getByRole('radio', { name: '14:30' }).click();
    await pressButton(page, /^Move to/);
    await page.getByText(/^Moved from/).waitFor();
  },
});
