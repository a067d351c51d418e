import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { buildArticle, buildVetSummary } from '@dev/in-memory-api/routes/articles';
import { buildBooking, buildPermissions } from '@dev/in-memory-api/routes/bookings';
import { buildDoseLog } from '@dev/in-memory-api/routes/doses';
import { buildPrescription, buildVaccination } from '@dev/in-memory-api/routes/pet-records';
import { buildPet } from '@dev/in-memory-api/routes/pets';
import { buildQuestion } from '@dev/in-memory-api/routes/questions';
import { buildSharedRecord } from '@dev/in-memory-api/routes/record-access';
import { buildReminder } from '@dev/in-memory-api/routes/reminders';
import { buildVetSubmission } from '@dev/in-memory-api/routes/vet-submissions';
import { buildVet } from '@dev/in-memory-api/routes/vets';
import { buildOwnerAccount, buildVetAccount, createInMemoryApi, renderApp } from '@dev/testing';

/** The id of one record of each resource, and the value of every route parameter. */
const RECORD_ID = 'record-id';

const signedOut = {};
const newUser = { email: 'new@example.com' };
const owner = { account: buildOwnerAccount() };
const vet = { account: buildVetAccount() };
const moderator = { account: buildOwnerAccount({ isModerator: true }) };

const ROUTES = [
  ['+not-found', signedOut, "We can't find that page"],
  ['(public)/privacy', signedOut, 'Privacy notice'],
  ['(public)/terms', signedOut, 'Terms of use'],
  ['(signed-out)/code', { url: '/code?email=maya@example.com&resendAt=2027-01-12' }, 'Check your email'],
  ['(signed-out)/welcome', signedOut, /^A good vet/],
  ['setup/index', newUser, 'What brings you here?'],
  ['setup/owner', newUser, 'About you'],
  ['setup/vet', newUser, 'About you'],

  ['(tabs)/articles', owner, 'Articles'],
  ['(tabs)/consult', owner, 'Ask a vet'],
  ['(tabs)/index', owner, 'Next visit'],
  ['(tabs)/moderation', moderator, 'Moderation'],
  ['(tabs)/profile', owner, 'My pets'],
  ['(tabs)/questions', vet, 'Questions'],
  ['(tabs)/schedule', vet, 'Schedule'],
  ['(tabs)/vets', owner, 'Find a vet'],

  ['(account)/articles/[articleId]', owner, 'Feeding a puppy'],
  ['(account)/notifications', owner, 'Notifications'],
  ['(account)/questions/[questionId]', owner, 'Itchy paws'],
  ['(account)/settings/blocks', owner, 'Blocked accounts'],
  ['(account)/settings/delete-account', owner, 'Delete account'],
  ['(account)/settings/index', owner, 'Settings and privacy'],
  ['(account)/vets/[vetId]/articles', owner, /^Articles/],
  ['(account)/vets/[vetId]/index', owner, 'Dr Amara Okafor'],
  ['(account)/vets/[vetId]/reviews', owner, 'Reviews'],

  ['(owner)/book/[vetId]', owner, 'Book a visit'],
  ['(owner)/bookings/[bookingId]/index', owner, 'Booking'],
  ['(owner)/bookings/[bookingId]/reschedule', owner, 'Reschedule'],
  ['(owner)/bookings/[bookingId]/review', owner, 'Rate your visit'],
  ['(owner)/bookings/index', owner, 'My bookings'],
  ['(owner)/doses/[prescriptionId]', owner, 'Dose log'],
  ['(owner)/my-vets', owner, 'My vets'],
  ['(owner)/pets/[petId]/book/[vaccinationId]', owner, 'Choose a vet'],
  ['(owner)/pets/[petId]/edit', owner, 'Edit pet'],
  ['(owner)/pets/[petId]/index', owner, 'Biscuit'],
  ['(owner)/pets/[petId]/prescriptions/[prescriptionId]', owner, 'Edit prescription'],
  ['(owner)/pets/[petId]/prescriptions/new', owner, 'Add prescription'],
  ['(owner)/pets/[petId]/vaccinations/[vaccinationId]', owner, 'Edit vaccination'],
  ['(owner)/pets/[petId]/vaccinations/new', owner, 'Add vaccination'],
  ['(owner)/pets/[petId]/weights/index', owner, 'Weight history'],
  ['(owner)/pets/[petId]/weights/new', owner, 'Add weight'],
  ['(owner)/pets/new', owner, 'Add pet'],
  ['(owner)/profile/edit', owner, 'Your details'],
  ['(owner)/questions/new', owner, 'New question'],
  ['(owner)/reminders/[reminderId]/edit', owner, 'Edit reminder'],
  ['(owner)/reminders/[reminderId]/index', owner, 'Reminder'],
  ['(owner)/reminders/index', owner, 'Reminders'],
  ['(owner)/reminders/new', owner, 'Add reminder'],

  ['(vet)/articles/[articleId]/edit', vet, 'Edit article'],
  ['(vet)/articles/new', vet, 'New article'],
  ['(vet)/conflicts', vet, 'Outside your hours'],
  ['(vet)/hours', vet, 'Weekly hours'],
  ['(vet)/past-visits', vet, 'Past visits'],
  ['(vet)/questions/[questionId]/answer', vet, 'Write an answer'],
  ['(vet)/requests', vet, 'Requests'],
  ['(vet)/time-off/index', vet, 'Time off'],
  ['(vet)/time-off/new', vet, 'Add time off'],
  ['(vet)/vet-profile/edit', vet, 'Edit profile'],
  ['(vet)/visits/[bookingId]/complete', vet, 'Visit summary'],
  ['(vet)/visits/[bookingId]/index', vet, 'Biscuit'],

  ['(moderator)/moderation/vets/[vetId]', moderator, 'Licence check'],
  ['(moderator)/moderation/vets/index', moderator, 'Verified vets'],
];

function createApiWithRecords(id) {
  const api = createInMemoryApi();
  const pet = buildPet({ id });
  api.pets.push(pet);
  api.petRecords.vaccinations.push(buildVaccination({ id, petId: id }));
  api.petRecords.prescriptions.push(buildPrescription({ id, petId: id }));
  api.doseLogs.push(buildDoseLog({ prescriptionId: id }));
  api.reminders.push(buildReminder({ id }));
  api.vets.push(buildVet({ id }));
  api.vetSubmissions.push(buildVetSubmission({ id }));
  api.questions.push(buildQuestion({ id, title: 'Itchy paws' }));
  api.articles.push(
    buildArticle({ id, title: 'Feeding a puppy', vet: buildVetSummary({ id: vet.account.id }) }),
  );
  api.recordAccess.sharedRecords.push(buildSharedRecord({ pet }));
  api.bookings.push(
    buildBooking({
      id,
      vetId: id,
      petId: id,
      status: 'accepted',
      recordAccessEndsAt: '2027-01-20T11:00:00.000Z',
      permissions: buildPermissions({ canClose: true, canReschedule: true, canReview: true }),
    }),
  );
  return api;
}

function convertToUrl(routeName) {
  const path = routeName.replace(/^\(.+?\)\//, '').replace(/\/?index$/, '');
  return `/${path.replaceAll(/\[\w+]/g, RECORD_ID)}`;
}

it('has a row in ROUTES for every route file', () => {
  const expectedRouteNames = readdirSync('app', { recursive: true })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map((filePath) => filePath.replace('.tsx', '').replaceAll('\\', '/'));

  expect(ROUTES.map(([routeName]) => routeName).sort()).toEqual(expectedRouteNames.sort());
});

it.each(ROUTES)('renders %s without an error state', async (routeName, renderOptions, expectedHeading) => {
  const api = createApiWithRecords(RECORD_ID);

  await renderApp({ url: convertToUrl(routeName), api, now: '2027-01-12T09:00:00Z', ...renderOptions });

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  expect(screen.queryByText(/^(Retry|We can't show this)$/)).not.toBeOnTheScreen();
});
