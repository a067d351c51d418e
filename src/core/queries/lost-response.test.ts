import { act } from '@testing-library/react-native';

import { getErrorMessage } from '@/core/api';
import { buildBooking, buildPermissions } from '@dev/in-memory-api/routes/bookings';
import { buildPet } from '@dev/in-memory-api/routes/pets';
import { buildQuestion } from '@dev/in-memory-api/routes/questions';
import { flushRequests, renderAppHook } from '@dev/testing';

import { useCreateBlockedPeriod } from './blocked-periods';
import { useCreatePet } from './pets';
import { useSavePrescription } from './prescriptions';
import { useCreateAnswer, useCreateQuestion } from './questions';
import { useCreateReminder } from './reminders';
import { useCreateReview } from './reviews';
import { useSaveVaccination } from './vaccinations';
import { useCompleteBooking } from './visit-summaries';

async function retryWithChanges({ useCreate, body, changes }, firstCondition) {
  const { api, getResult } = await renderAppHook(useCreate);
  api.pets.push(buildPet({ id: 'pet' }));
  api.questions.push(buildQuestion({ id: 'question' }));
  api.bookings.push(
    buildBooking({
      id: 'completed',
      status: 'completed',
      permissions: buildPermissions({ canReview: true }),
    }),
    buildBooking({
      id: 'ended',
      recordAccessEndsAt: '2027-01-20T11:00:00.000Z',
      permissions: buildPermissions({ canClose: true }),
    }),
  );

  api.setCondition(firstCondition);
  act(() => getResult().mutate(body));
  await flushRequests();
  api.setCondition('online');
  act(() => getResult().mutate({ ...body, ...changes }));
  await flushRequests();
  return { api, mutation: getResult() };
}

it.each([
  {
    recordType: 'pet',
    useCreate: useCreatePet,
    body: { name: 'Mizo', species: 'cat' },
    changes: { name: 'Miso' },
    listRecords: (api) => api.pets.filter(({ species }) => species === 'cat'),
  },
  {
    recordType: 'vaccination',
    useCreate: () => useSaveVaccination('pet'),
    body: { name: 'Rabies', givenOn: '2026-01-10' },
    changes: { givenOn: '2026-01-11' },
    listRecords: (api) => api.petRecords.vaccinations,
  },
  {
    recordType: 'prescription',
    useCreate: () => useSavePrescription('pet'),
    body: { drug: 'Meloxicam', dose: '15 ml', frequency: 'Daily', startOn: '2026-01-10' },
    changes: { dose: '1.5 ml' },
    listRecords: (api) => api.petRecords.prescriptions,
  },
  {
    recordType: 'reminder',
    useCreate: useCreateReminder,
    body: { title: 'Worming', dueAt: '2027-01-13T08:00:00.000Z', repeat: 'none' },
    changes: { repeat: 'monthly' },
    listRecords: (api) => api.reminders,
  },
  {
    recordType: 'blocked period',
    useCreate: useCreateBlockedPeriod,
    body: { startDate: '2027-01-20', start: '00:00', endDate: '2027-01-20', end: '24:00' },
    changes: { endDate: '2027-01-22' },
    listRecords: (api) => api.schedule.blockedPeriods,
  },
])('stores one $recordType, with the changes made after a lost response', async (testCase) => {
  const { api } = await retryWithChanges(testCase, 'lostResponse');

  expect(testCase.listRecords(api)).toMatchObject([testCase.changes]);
});

describe.each([
  {
    recordType: 'question',
    useCreate: useCreateQuestion,
    body: { id: 'draft', title: 'Itchy paws', body: 'Since Monday.', category: 'diseases', photoPaths: [] },
    changes: { body: 'Since Sunday.' },
  },
  {
    recordType: 'answer',
    useCreate: () => useCreateAnswer('question'),
    body: { id: 'draft', body: 'See a vet this week.' },
    changes: { body: 'See a vet today.' },
  },
  {
    recordType: 'review',
    useCreate: () => useCreateReview('completed'),
    body: { stars: 4, comment: null },
    changes: { stars: 5 },
  },
  {
    recordType: 'visit summary',
    useCreate: () => useCompleteBooking('ended'),
    body: { summary: { weightKg: 12 } },
    changes: { summary: { weightKg: 12.4 } },
  },
])('an immutable $recordType', (testCase) => {
  it('reports that the changes made after a lost response were not stored', async () => {
    const { mutation } = await retryWithChanges(testCase, 'lostResponse');

    expect(getErrorMessage(mutation.error)).toMatch(/^Your earlier version went through/);
  });

  it('is created with the changes when the first attempt did not reach the server', async () => {
    const { mutation } = await retryWithChanges(testCase, 'offline');

    expect(mutation.status).toBe('success');
  });
});

it('accepts the stored question when a retry has uploaded its photo under another path', async () => {
  const body = {
    id: 'draft',
    title: 'Itchy paws',
    body: 'Red.',
    category: 'diseases',
    photoPaths: ['1.jpg'],
  };
  const testCase = { useCreate: useCreateQuestion, body, changes: { photoPaths: ['2.jpg'] } };

  const { mutation } = await retryWithChanges(testCase, 'lostResponse');

  expect(mutation.status).toBe('success');
});
