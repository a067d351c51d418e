/** The columns of EXPECTED_STATUSES. The moderator's role is owner. */
export const CALLER_NAMES = ['anonymous', 'owner', 'vet', 'pendingVet', 'moderator'] as const;

/** What each caller receives for the request in valid-requests.ts, whose ids belong to other accounts. */
// prettier-ignore
export const EXPECTED_STATUSES: Record<string, number[]> = {
  // Sign-in and account         anon.  owner  vet    pend.  mod.
  getHealth:                    [200,   200,   200,   200,   200],
  sendCode:                     [204,   204,   204,   204,   204],
  verifyCode:                   [200,   200,   200,   200,   200],
  signOut:                      [401,   204,   204,   204,   204],
  createAccount:                [401,   201,   409,   409,   201], // with the role owner
  getAccount:                   [401,   200,   200,   200,   200],
  updateAccount:                [401,   200,   200,   200,   200],
  deleteAccount:                [401,   204,   204,   204,   204],
  exportAccountData:            [401,   200,   200,   200,   200],
  registerDeviceToken:          [401,   204,   204,   204,   204],
  searchCities:                 [401,   200,   200,   200,   200],
  getNearestCity:               [401,   200,   200,   200,   200],
  geocodeAddress:               [401,   200,   200,   200,   200],
  uploadImage:                  [401,   201,   201,   201,   201],
  getImage:                     [401,   404,   404,   404,   404], // a pet photo

  // Vets                        anon.  owner  vet    pend.  mod.
  getVetProfile:                [401,   403,   200,   200,   403],
  saveVetProfile:               [401,   403,   400,   400,   403], // with another vet's licence photo
  updateAutoAccept:             [401,   403,   200,   200,   403],
  getAvailability:              [401,   403,   200,   200,   403],
  replaceAvailability:          [401,   403,   200,   200,   403],
  listBlockedPeriods:           [401,   403,   200,   200,   403],
  createBlockedPeriod:          [401,   403,   201,   201,   403],
  deleteBlockedPeriod:          [401,   403,   204,   204,   403],
  blockDate:                    [401,   403,   204,   204,   403],
  unblockDate:                  [401,   403,   204,   204,   403],
  getSchedule:                  [401,   403,   200,   200,   403],
  searchVets:                   [401,   200,   200,   200,   200],
  getVet:                       [401,   200,   200,   200,   200],
  listSlots:                    [401,   200,   200,   200,   200],
  listReviews:                  [401,   200,   200,   200,   200],
  getReviewSummary:             [401,   200,   200,   200,   200],
  listVetArticles:              [401,   200,   200,   200,   200],
  listFavouriteVets:            [401,   200,   403,   403,   200],
  addFavouriteVet:              [401,   204,   403,   403,   204],
  removeFavouriteVet:           [401,   204,   403,   403,   204],

  // Pets                        anon.  owner  vet    pend.  mod.
  listPets:                     [401,   200,   403,   403,   200],
  createPet:                    [401,   201,   403,   403,   201],
  getPet:                       [401,   404,   403,   403,   404],
  updatePet:                    [401,   404,   403,   403,   404],
  deletePet:                    [401,   404,   403,   403,   404],
  getPetRecord:                 [401,   404,   403,   403,   404],
  listRecordReaders:            [401,   404,   403,   403,   404],
  createPetPhoto:               [401,   404,   403,   403,   404],
  setPetCoverPhoto:             [401,   404,   403,   403,   404],
  deletePetPhoto:               [401,   404,   403,   403,   404],
  createPetWeight:              [401,   404,   403,   403,   404],
  deletePetWeight:              [401,   404,   403,   403,   404],
  createVaccination:            [401,   404,   403,   403,   404],
  updateVaccination:            [401,   404,   403,   403,   404],
  deleteVaccination:            [401,   404,   403,   403,   404],
  createPrescription:           [401,   404,   403,   403,   404],
  updatePrescription:           [401,   404,   403,   403,   404],
  deletePrescription:           [401,   404,   403,   403,   404],

  // Reminders and notifications anon.  owner  vet    pend.  mod.
  listReminders:                [401,   200,   403,   403,   200],
  createReminder:               [401,   404,   403,   403,   404],
  updateReminder:               [401,   404,   403,   403,   404],
  deleteReminder:               [401,   404,   403,   403,   404],
  completeOccurrence:           [401,   404,   403,   403,   404],
  reopenOccurrence:             [401,   404,   403,   403,   404],
  listReminderTimeZones:        [401,   200,   403,   403,   200],
  changeReminderTimeZone:       [401,   204,   403,   403,   204],
  listTodaysDoses:              [401,   200,   403,   403,   200],
  getDoseLog:                   [401,   404,   403,   403,   404],
  recordDose:                   [401,   404,   403,   403,   404],
  listNotifications:            [401,   200,   200,   200,   200],
  listUnreadSubjects:           [401,   200,   200,   200,   200],
  markNotificationsRead:        [401,   204,   204,   204,   204],
  listScheduledNotifications:   [401,   200,   200,   200,   200],

  // Bookings                    anon.  owner  vet    pend.  mod.
  listBookings:                 [401,   200,   200,   200,   200],
  listUnreviewedBookings:       [401,   200,   403,   403,   200],
  listBookingRequests:          [401,   403,   200,   200,   403],
  listUnclosedBookings:         [401,   403,   200,   200,   403],
  listAgenda:                   [401,   403,   200,   200,   403],
  listConflictingBookings:      [401,   403,   200,   200,   403],
  listAffectedBookings:         [401,   403,   200,   200,   403],
  createBooking:                [401,   404,   403,   403,   404],
  getBooking:                   [401,   404,   404,   404,   404],
  transitionBooking:            [401,   404,   404,   404,   404],
  rescheduleBooking:            [401,   404,   403,   403,   404],
  getSharedPetRecord:           [401,   403,   404,   404,   403],
  createVisitSummary:           [401,   403,   404,   404,   403],
  getVisitSummary:              [401,   404,   404,   404,   404],
  applyVisitSummary:            [401,   404,   403,   403,   404],
  createReview:                 [401,   404,   403,   403,   404],

  // Questions and articles      anon.  owner  vet    pend.  mod.
  listAnsweredQuestions:        [401,   200,   200,   200,   200],
  listOpenQuestions:            [401,   403,   200,   200,   403],
  listOwnQuestions:             [401,   200,   200,   200,   200],
  createQuestion:               [401,   404,   403,   403,   404],
  getQuestion:                  [401,   404,   200,   200,   200], // an open question
  closeQuestion:                [401,   404,   403,   403,   404],
  setHelpfulAnswer:             [401,   404,   403,   403,   404],
  createAnswer:                 [401,   403,   201,   403,   403],
  listArticles:                 [401,   200,   200,   200,   200],
  listOwnArticles:              [401,   403,   200,   200,   403],
  createArticle:                [401,   403,   201,   403,   403], // with the status published
  getArticle:                   [401,   404,   404,   404,   404], // a draft
  updateArticle:                [401,   403,   404,   404,   403],
  deleteArticle:                [401,   403,   404,   404,   403],

  // Moderation                  anon.  owner  vet    pend.  mod.
  listBlocks:                   [401,   200,   200,   200,   200],
  createBlock:                  [401,   201,   201,   201,   201],
  deleteBlock:                  [401,   204,   204,   204,   204],
  createReport:                 [401,   201,   201,   201,   201],
  getModerationQueues:          [401,   403,   403,   403,   200],
  listDecisions:                [401,   403,   403,   403,   200],
  listReportedPosts:            [401,   403,   403,   403,   200],
  hidePost:                     [401,   403,   403,   403,   204],
  dismissReports:               [401,   403,   403,   403,   204],
  restorePost:                  [401,   403,   403,   403,   204],
  listPendingVets:              [401,   403,   403,   403,   200],
  searchVerifiedVets:           [401,   403,   403,   403,   200],
  getVetSubmission:             [401,   403,   403,   403,   200],
  verifyVet:                    [401,   403,   403,   403,   204],
  rejectVet:                    [401,   403,   403,   403,   204],
  revokeVet:                    [401,   403,   403,   403,   204],
};
