import { createDailyRules } from '../support/availability.js';
import { TUESDAY_2_PM } from '../support/bookings.js';
import { PRESCRIPTION_FIELDS, VACCINATION_FIELDS } from '../support/health-records.js';
import { REMINDER_DUE_AT, REMINDER_FIELDS } from '../support/reminders.js';
import { SUMMARY_FIELDS } from '../support/visit-summaries.js';
import type { ApiRequest } from './api-request.js';
import type { Operation } from './openapi-operations.js';
import type { Records } from './records.js';

type RequestsByOperationId = Record<string, ApiRequest>;

const POSITION = { lat: '52.52', lng: '13.405' };

/** Returns a request that succeeds for its `caller`. */
export function getValidRequest(records: Records, { operationId }: Operation): ApiRequest {
  const request = {
    ...buildAccountRequests(records),
    ...buildVetRequests(records),
    ...buildPetRequests(records),
    ...buildReminderRequests(records),
    ...buildBookingRequests(records),
    ...buildPostRequests(records),
    ...buildModerationRequests(records),
  }[operationId];
  if (!request) {
    throw new Error(`valid-requests.ts has no request for the operation ${operationId}`);
  }
  return request;
}

function buildAccountRequests(records: Records): RequestsByOperationId {
  const { owner, sessionWithoutAccount } = records;
  const { anonymous } = records.unrelated;
  const account = { timeZone: 'Europe/Berlin', city: 'Berlin' };
  return {
    getHealth: { caller: anonymous },
    sendCode: { caller: anonymous, body: { email: 'zoe@example.com' } },
    verifyCode: { caller: anonymous, body: { email: owner.email, code: records.signInCode } },
    signOut: { caller: owner },
    createAccount: { caller: sessionWithoutAccount, body: { ...account, name: 'Zoe', role: 'owner' } },
    getAccount: { caller: owner },
    updateAccount: { caller: owner, body: account },
    deleteAccount: { caller: owner },
    exportAccountData: { caller: owner },
    registerDeviceToken: { caller: owner, body: { deviceToken: 'phone' } },
    searchCities: { caller: sessionWithoutAccount, query: { query: 'Berlin' } },
    getNearestCity: { caller: sessionWithoutAccount, query: POSITION },
    geocodeAddress: { caller: sessionWithoutAccount, query: { address: '14 Elm Street, Berlin' } },
    uploadImage: { caller: owner, query: { purpose: 'pet' }, body: records.imageBytes },
    getImage: { caller: owner, path: { path: records.photo.path } },
  };
}

function buildVetRequests({ owner, vet, vetProfile, blockedPeriod }: Records): RequestsByOperationId {
  const path = { id: vet.id };
  const datePath = { date: blockedPeriod.startDate };
  return {
    getVetProfile: { caller: vet },
    saveVetProfile: { caller: vet, body: vetProfile },
    updateAutoAccept: { caller: vet, body: { isEnabled: true } },
    getAvailability: { caller: vet },
    replaceAvailability: { caller: vet, body: { rules: createDailyRules() } },
    listBlockedPeriods: { caller: vet },
    deleteBlockedPeriod: { caller: vet, path: { id: blockedPeriod.id } },
    blockDate: { caller: vet, path: datePath },
    unblockDate: { caller: vet, path: datePath },
    getSchedule: { caller: vet },
    searchVets: { caller: owner, query: { ...POSITION, radius: '10' } },
    getVet: { caller: owner, path, query: POSITION },
    listSlots: { caller: owner, path },
    listReviews: { caller: owner, path },
    getReviewSummary: { caller: owner, path },
    listVetArticles: { caller: owner, path },
    listFavouriteVets: { caller: owner },
    addFavouriteVet: { caller: owner, path },
    removeFavouriteVet: { caller: owner, path },
  };
}

function buildPetRequests(records: Records): RequestsByOperationId {
  const caller = records.owner;
  const path = { id: records.pet.id };
  const photoPath = { ...path, photoId: records.photo.id };
  const vaccinationPath = { ...path, vaccinationId: records.vaccination.id };
  const prescriptionPath = { ...path, prescriptionId: records.prescription.id };
  const vaccination = { ...VACCINATION_FIELDS, nextDueOn: '2027-05-01', reminderRepeat: 'yearly' };
  const prescription = { ...PRESCRIPTION_FIELDS, doseTimes: ['20:00'] };
  return {
    listPets: { caller },
    createPet: { caller, body: { name: 'Miso', species: 'cat' } },
    getPet: { caller, path },
    updatePet: { caller, path, body: { name: 'Miso' } },
    deletePet: { caller, path: { id: records.petWithoutBookings.id } },
    getPetRecord: { caller, path },
    listRecordReaders: { caller, path },
    createPetPhoto: { caller, path, body: { path: records.unattachedImagePath } },
    setPetCoverPhoto: { caller, path: photoPath },
    deletePetPhoto: { caller, path: photoPath },
    createPetWeight: { caller, path, body: { measuredOn: '2027-04-02', weightKg: 12.5 } },
    deletePetWeight: { caller, path: { ...path, weightId: records.weight.id } },
    createVaccination: { caller, path, body: vaccination },
    updateVaccination: { caller, path: vaccinationPath, body: vaccination },
    deleteVaccination: { caller, path: vaccinationPath },
    createPrescription: { caller, path, body: prescription },
    updatePrescription: { caller, path: prescriptionPath, body: prescription },
    deletePrescription: { caller, path: prescriptionPath },
  };
}

function buildReminderRequests({
  owner: caller,
  pet,
  reminder,
  prescription,
}: Records): RequestsByOperationId {
  const path = { id: reminder.id };
  const coursePath = { id: prescription.id };
  return {
    listReminders: { caller },
    createReminder: { caller, body: { ...REMINDER_FIELDS, petId: pet.id } },
    updateReminder: { caller, path, body: { title: 'Worming' } },
    deleteReminder: { caller, path },
    completeOccurrence: { caller, path, body: { occurrenceAt: REMINDER_DUE_AT } },
    reopenOccurrence: { caller, path, body: { occurrenceAt: REMINDER_DUE_AT } },
    listReminderTimeZones: { caller },
    changeReminderTimeZone: { caller, body: { timeZone: 'Europe/London' } },
    listTodaysDoses: { caller },
    getDoseLog: { caller, path: coursePath },
    recordDose: { caller, path: coursePath, body: { dueAt: '2027-04-05T06:00:00Z', outcome: 'given' } },
    listNotifications: { caller },
    listUnreadSubjects: { caller },
    markNotificationsRead: { caller, body: { subjectId: reminder.id } },
    listScheduledNotifications: { caller },
  };
}

function buildBookingRequests(records: Records): RequestsByOperationId {
  const { owner, vet, pet } = records;
  const path = { id: records.requestedBooking.id };
  const completedPath = { id: records.completedBooking.id };
  const reviewedPath = { id: records.reviewedBooking.id };
  const tuesday = { startDate: '2027-04-06', start: '00:00', endDate: '2027-04-06', end: '24:00' };
  return {
    listBookings: { caller: owner },
    listUnreviewedBookings: { caller: owner },
    listBookingRequests: { caller: vet },
    listUnclosedBookings: { caller: vet },
    listAgenda: { caller: vet, query: { date: '2027-04-06' } },
    listConflictingBookings: { caller: vet },
    listAffectedBookings: { caller: vet, query: tuesday },
    createBlockedPeriod: { caller: vet, body: { ...tuesday, bookingIds: [path.id], reason: 'Training' } },
    createBooking: { caller: owner, body: { vetId: vet.id, petId: pet.id, startsAt: TUESDAY_2_PM } },
    getBooking: { caller: owner, path },
    transitionBooking: { caller: owner, path, body: { status: 'cancelled' } },
    rescheduleBooking: { caller: owner, path, body: { startsAt: TUESDAY_2_PM } },
    getSharedPetRecord: { caller: vet, path },
    createVisitSummary: { caller: vet, path: completedPath, body: SUMMARY_FIELDS },
    getVisitSummary: { caller: owner, path: reviewedPath },
    applyVisitSummary: { caller: owner, path: reviewedPath },
    createReview: { caller: owner, path: completedPath, body: { stars: 4 } },
  };
}

function buildPostRequests(records: Records): RequestsByOperationId {
  const { owner, vet } = records;
  const openPath = { id: records.openQuestion.id };
  const answeredPath = { id: records.answeredQuestion.id };
  const draftPath = { id: records.draftArticle.id };
  const post = { title: 'Ticks', body: 'How to remove a tick.', category: 'first_aid' };
  return {
    listAnsweredQuestions: { caller: owner },
    listOpenQuestions: { caller: vet },
    listOwnQuestions: { caller: owner },
    createQuestion: { caller: owner, body: { ...post, petId: records.pet.id } },
    getQuestion: { caller: owner, path: openPath },
    closeQuestion: { caller: owner, path: answeredPath },
    setHelpfulAnswer: { caller: owner, path: answeredPath, body: { answerId: records.answer.id } },
    createAnswer: { caller: vet, path: openPath, body: { body: 'Use a tick hook.' } },
    listArticles: { caller: owner },
    listOwnArticles: { caller: vet },
    createArticle: { caller: vet, body: { ...post, status: 'published' } },
    getArticle: { caller: vet, path: draftPath },
    updateArticle: { caller: vet, path: draftPath, body: post },
    deleteArticle: { caller: vet, path: { id: records.article.id } },
  };
}

function buildModerationRequests({
  vet,
  pendingVet,
  unrelated,
  review,
  block,
}: Records): RequestsByOperationId {
  const caller = unrelated.moderator;
  const target = { targetType: 'review', targetId: review.id };
  return {
    listBlocks: { caller: vet },
    createBlock: { caller: vet, body: target },
    deleteBlock: { caller: vet, path: { id: block.id } },
    createReport: { caller: vet, body: { ...target, reason: 'spam' } },
    getModerationQueues: { caller },
    listDecisions: { caller },
    listReportedPosts: { caller },
    hidePost: { caller, path: target, body: { reason: 'spam' } },
    dismissReports: { caller, path: target },
    restorePost: { caller, path: target },
    listPendingVets: { caller },
    searchVerifiedVets: { caller, query: { query: 'Okafor' } },
    getVetSubmission: { caller, path: { id: pendingVet.id } },
    verifyVet: { caller, path: { id: pendingVet.id } },
    rejectVet: { caller, path: { id: pendingVet.id }, body: { reason: 'Blurred photo' } },
    revokeVet: { caller, path: { id: vet.id }, body: { reason: 'Licence suspended' } },
  };
}
