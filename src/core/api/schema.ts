// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getAccount'];
    put?: never;
    post: operations['createAccount'];
    delete: operations['deleteAccount'];
    options?: never;
    head?: never;
    patch: operations['updateAccount'];
    trace?: never;
  };
  '/cities': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['searchCities'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/cities/nearest': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getNearestCity'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/geocode': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['geocodeAddress'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/articles': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listArticles'];
    put?: never;
    post: operations['createArticle'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/vets/{id}/articles': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listVetArticles'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/articles': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listOwnArticles'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/articles/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getArticle'];
    put?: never;
    post?: never;
    delete: operations['deleteArticle'];
    options?: never;
    head?: never;
    patch: operations['updateArticle'];
    trace?: never;
  };
  '/uploads': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['uploadImage'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/vet-profile': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getVetProfile'];
    put: operations['saveVetProfile'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/vet-profile/auto-accept': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put: operations['updateAutoAccept'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/device-token': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put: operations['registerDeviceToken'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['sendCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['verifyCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/sign-out': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['signOut'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/availability': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getAvailability'];
    put: operations['replaceAvailability'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/vets/{id}/slots': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listSlots'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/blocked-periods': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listBlockedPeriods'];
    put?: never;
    post: operations['createBlockedPeriod'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/blocked-periods/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete: operations['deleteBlockedPeriod'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/blocked-dates/{date}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put: operations['blockDate'];
    post?: never;
    delete: operations['unblockDate'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/blocks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listBlocks'];
    put?: never;
    post: operations['createBlock'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/blocks/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete: operations['deleteBlock'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/questions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listAnsweredQuestions'];
    put?: never;
    post: operations['createQuestion'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/questions/open': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listOpenQuestions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/questions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listOwnQuestions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/questions/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getQuestion'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/questions/{id}/close': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['closeQuestion'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/questions/{id}/helpful-answer': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put: operations['setHelpfulAnswer'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/questions/{id}/answers': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['createAnswer'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listNotifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/unread': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listUnreadSubjects'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['markNotificationsRead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pets': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listPets'];
    put?: never;
    post: operations['createPet'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pets/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getPet'];
    put?: never;
    post?: never;
    delete: operations['deletePet'];
    options?: never;
    head?: never;
    patch: operations['updatePet'];
    trace?: never;
  };
  '/pets/{id}/photos': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['createPetPhoto'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pets/{id}/photos/{photoId}/cover': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['setPetCoverPhoto'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pets/{id}/photos/{photoId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete: operations['deletePetPhoto'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pets/{id}/weights': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['createPetWeight'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pets/{id}/weights/{weightId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete: operations['deletePetWeight'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/{id}/review': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['createReview'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/vets/{id}/reviews': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listReviews'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/vets/{id}/review-summary': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getReviewSummary'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listBookings'];
    put?: never;
    post: operations['createBooking'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/unreviewed': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listUnreviewedBookings'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/requests': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listBookingRequests'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/unclosed': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listUnclosedBookings'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/agenda': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listAgenda'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getBooking'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/{id}/transition': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['transitionBooking'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/{id}/reschedule': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['rescheduleBooking'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pets/{id}/record': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getPetRecord'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pets/{id}/vaccinations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['createVaccination'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pets/{id}/vaccinations/{vaccinationId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put: operations['updateVaccination'];
    post?: never;
    delete: operations['deleteVaccination'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pets/{id}/prescriptions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['createPrescription'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pets/{id}/prescriptions/{prescriptionId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put: operations['updatePrescription'];
    post?: never;
    delete: operations['deletePrescription'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reminders': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listReminders'];
    put?: never;
    post: operations['createReminder'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reminders/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete: operations['deleteReminder'];
    options?: never;
    head?: never;
    patch: operations['updateReminder'];
    trace?: never;
  };
  '/reminders/{id}/complete': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['completeOccurrence'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reminders/{id}/reopen': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['reopenOccurrence'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reminders/time-zones': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listReminderTimeZones'];
    put: operations['changeReminderTimeZone'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/doses/today': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listTodaysDoses'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/prescriptions/{id}/doses': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getDoseLog'];
    put: operations['recordDose'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/export': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['exportAccountData'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/images/{path}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getImage'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/{id}/pet-record': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getSharedPetRecord'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pets/{id}/record-readers': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listRecordReaders'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/schedule': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listScheduledNotifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/queues': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getModerationQueues'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/decisions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listDecisions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/posts/{targetType}/{targetId}/hide': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['hidePost'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/posts/{targetType}/{targetId}/dismiss': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['dismissReports'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/posts/{targetType}/{targetId}/restore': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['restorePost'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['createReport'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/reported-posts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listReportedPosts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/vets/{id}/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['verifyVet'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/vets/{id}/reject': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['rejectVet'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/vets/{id}/revoke': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['revokeVet'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/pending-vets': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listPendingVets'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/verified-vets': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['searchVerifiedVets'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/vets/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getVetSubmission'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/schedule': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getSchedule'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/schedule/conflicts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listConflictingBookings'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/schedule/affected-bookings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listAffectedBookings'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/vets': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['searchVets'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/vets/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getVet'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/favourite-vets': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listFavouriteVets'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/favourite-vets/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put: operations['addFavouriteVet'];
    post?: never;
    delete: operations['removeFavouriteVet'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/{id}/summary': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getVisitSummary'];
    put?: never;
    post: operations['createVisitSummary'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/{id}/summary/apply': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['applyVisitSummary'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    ErrorResponse: {
      code: components['schemas']['ErrorCode'];
      message: string;
      fieldErrors?: {
        [key: string]: string;
      };
      /** Format: date-time */
      nextAllowedAt?: string;
      bookingIds?: string[];
    };
    /** @enum {string} */
    ErrorCode:
      | 'validation_failed'
      | 'unauthenticated'
      | 'forbidden'
      | 'not_found'
      | 'id_conflict'
      | 'payload_too_large'
      | 'unsupported_media_type'
      | 'rate_limited'
      | 'internal_error'
      | 'service_unavailable'
      | 'code_incorrect'
      | 'code_expired'
      | 'code_attempts_exceeded'
      | 'account_required'
      | 'vet_not_verified'
      | 'account_exists'
      | 'vet_has_future_bookings'
      | 'code_limit_reached'
      | 'mail_unavailable'
      | 'image_invalid'
      | 'image_not_attachable'
      | 'upload_limit_reached'
      | 'storage_unavailable'
      | 'pet_limit_reached'
      | 'photo_limit_reached'
      | 'record_limit_reached'
      | 'pet_has_upcoming_booking'
      | 'blocked_period_limit_reached'
      | 'affected_bookings_changed'
      | 'slot_taken'
      | 'booking_limit_reached'
      | 'pet_already_booked'
      | 'booking_expired'
      | 'booking_not_started'
      | 'cancellation_cutoff_passed'
      | 'invalid_transition'
      | 'record_access_ended'
      | 'reminder_limit_reached'
      | 'question_closed'
      | 'answer_limit_reached'
      | 'article_hidden'
      | 'question_limit_reached'
      | 'booking_not_completed'
      | 'review_exists'
      | 'submission_changed'
      | 'decision_conflict';
    CreateAccountRequest: {
      role: components['schemas']['Role'];
      name: string;
      timeZone: string;
      phone?: string | null;
      /** @description A name or a label from GET /cities. It sets `cityLocation`. */
      city?: string | null;
    };
    /** @enum {string} */
    Role: 'owner' | 'vet';
    Account: {
      id: string;
      email: string;
      role: components['schemas']['Role'];
      isModerator: boolean;
      vetStatus: components['schemas']['VetStatus'] | null;
      name: string;
      phone: string | null;
      city: string | null;
      cityLocation: {
        lat: number;
        lng: number;
      } | null;
      timeZone: string;
      /** @description The locale of the dates and times in notifications and emails. */
      locale: string;
      pushEnabled: boolean;
      emailEnabled: boolean;
      /** Format: date-time */
      createdAt: string;
    };
    /** @enum {string} */
    VetStatus: 'pending' | 'verified' | 'rejected';
    UpdateAccountRequest: {
      name?: string;
      timeZone?: string;
      phone?: string | null;
      /** @description A name or a label from GET /cities. It sets `cityLocation`. */
      city?: string | null;
      locale?: string;
      pushEnabled?: boolean;
      emailEnabled?: boolean;
    };
    CityList: {
      items: components['schemas']['CitySearchResult'][];
    };
    CitySearchResult: {
      name: string;
      region: string | null;
      countryCode: string;
      /** @description Unique among all cities, such as "Bristol, England" */
      label: string;
      lat: number;
      lng: number;
      timeZone: string;
      /** @description Tells cities of one name apart, such as "England, United Kingdom" */
      area: string;
    };
    City: {
      name: string;
      region: string | null;
      countryCode: string;
      /** @description Unique among all cities, such as "Bristol, England" */
      label: string;
      lat: number;
      lng: number;
      timeZone: string;
    };
    GeocodeResult: {
      match: components['schemas']['GeocodeMatch'] | null;
    };
    GeocodeMatch: {
      lat: number;
      lng: number;
      timeZone: string;
      label: string;
      /** @enum {string} */
      precision: 'postal_code' | 'city';
    };
    /** @enum {string} */
    Category: 'nutrition' | 'vaccination' | 'behaviour' | 'grooming' | 'diseases' | 'first_aid';
    ArticlePage: {
      items: components['schemas']['Article'][];
      nextCursor: string | null;
    };
    Article: {
      id: string;
      vet: components['schemas']['VetSummary'];
      category: components['schemas']['Category'];
      title: string;
      coverPath: string | null;
      /** @description Plain text. A line that starts with "# " or "## " is a heading. */
      body: string;
      status: components['schemas']['ArticleStatus'];
      /**
       * Format: date-time
       * @description The time of the first publication.
       */
      publishedAt: string | null;
      /** Format: date-time */
      updatedAt: string;
    };
    VetSummary: {
      id: string;
      name: string;
      specialty: components['schemas']['Specialty'];
      clinicName: string;
      photoPath: string | null;
      isVerified: boolean;
    };
    /** @enum {string} */
    Specialty: 'general' | 'small_animals' | 'birds' | 'exotics' | 'livestock' | 'surgery' | 'dermatology';
    /** @enum {string} */
    ArticleStatus: 'draft' | 'published' | 'hidden';
    CreateArticleRequest: {
      title: string;
      category: components['schemas']['Category'];
      coverPath?: string | null;
      /** @description Only a draft may have an empty body. */
      body: string;
      /**
       * @description A new article is a draft by default.
       * @enum {string}
       */
      status?: 'draft' | 'published';
      /** Format: uuid */
      id?: string;
    };
    UpdateArticleRequest: {
      title?: string;
      category?: components['schemas']['Category'];
      coverPath?: string | null;
      /** @description Only a draft may have an empty body. */
      body?: string;
      /**
       * @description A new article is a draft by default.
       * @enum {string}
       */
      status?: 'draft' | 'published';
    };
    /** @enum {string} */
    ImagePurpose: 'licence' | 'profile' | 'pet' | 'prescription' | 'question' | 'cover';
    Upload: {
      path: string;
    };
    VetProfile: {
      id: string;
      name: string;
      specialty: components['schemas']['Specialty'];
      clinicName: string;
      photoPath: string | null;
      status: components['schemas']['VetStatus'];
      rejectionReason: string | null;
      /** Format: date-time */
      submittedAt: string;
      licenceNo: string;
      licencePhotoPath: string;
      clinicPhone: string | null;
      address: string;
      lat: number;
      lng: number;
      timeZone: string;
      feeNote: string | null;
      bio: string;
      isAutoAcceptEnabled: boolean;
      ratingAvg: number | null;
      ratingCount: number;
    };
    SaveVetProfileRequest: {
      /** @description Without it, the account keeps its name. */
      name?: string;
      specialty: components['schemas']['Specialty'];
      licenceNo: string;
      licencePhotoPath: string;
      clinicName: string;
      clinicPhone?: string | null;
      address: string;
      lat: number;
      lng: number;
      timeZone: string;
      feeNote?: string | null;
      bio: string;
      /** @default null */
      photoPath?: string | null;
    };
    UpdateAutoAcceptRequest: {
      isEnabled: boolean;
    };
    RegisterDeviceTokenRequest: {
      deviceToken: string;
    };
    SendCodeRequest: {
      email: string;
    };
    VerifyCodeRequest: {
      email: string;
      code: string;
    };
    SignIn: {
      token: string;
      account: components['schemas']['Account'] | null;
    };
    Availability: {
      rules: components['schemas']['AvailabilityRule'][];
    };
    AvailabilityRule: {
      /** @description Monday is 1. */
      weekday: number;
      start: string;
      end: string;
      slotMinutes: components['schemas']['SlotMinutes'];
    };
    /** @enum {number} */
    SlotMinutes: 15 | 20 | 30 | 60;
    ReplaceAvailabilityRequest: {
      rules: {
        /** @description Monday is 1. */
        weekday: number;
        start: string;
        end: string;
        slotMinutes: components['schemas']['SlotMinutes'];
      }[];
    };
    VetSlots: {
      timeZone: string;
      days: components['schemas']['SlotDay'][];
    };
    SlotDay: {
      date: string;
      /** @description A day that has no slots and is not closed is fully booked. */
      isClosed: boolean;
      slots: components['schemas']['Slot'][];
    };
    Slot: {
      /** Format: date-time */
      startsAt: string;
      /** Format: date-time */
      endsAt: string;
    };
    BlockedPeriodPage: {
      items: components['schemas']['BlockedPeriod'][];
      nextCursor: string | null;
    };
    BlockedPeriod: {
      id: string;
      startDate: string;
      start: string;
      endDate: string;
      end: string;
    };
    /** @description Blocks the post's author. A repeated request returns the stored block. */
    CreateBlockRequest: {
      targetType: components['schemas']['PostType'];
      /** Format: uuid */
      targetId: string;
    };
    /** @enum {string} */
    PostType: 'review' | 'question' | 'answer' | 'article';
    Block: {
      /** @description The block's own id. The blocked account's id is never returned. */
      id: string;
      /** @description The name on the blocked account's posts. */
      name: string;
      /** Format: date-time */
      createdAt: string;
    };
    BlockPage: {
      items: components['schemas']['Block'][];
      nextCursor: string | null;
    };
    QuestionPage: {
      items: components['schemas']['QuestionSummary'][];
      nextCursor: string | null;
    };
    QuestionSummary: {
      id: string;
      title: string;
      category: components['schemas']['Category'];
      petSnapshot: components['schemas']['PetSnapshot'] | null;
      photoPaths: string[];
      status: components['schemas']['QuestionStatus'];
      hidden: boolean;
      /** Format: date-time */
      createdAt: string;
      excerpt: string;
      answerCount: number;
      /** @description The helpful answer, else the first one. */
      topAnswer: {
        vet: components['schemas']['VetSummary'] | null;
        excerpt: string;
        isHelpful: boolean;
      } | null;
    };
    /** @description The pet on the day of the question. */
    PetSnapshot: {
      species: components['schemas']['Species'];
      ageInDays: number | null;
      weightKg: number | null;
    };
    /** @enum {string} */
    Species: 'dog' | 'cat' | 'bird' | 'rabbit' | 'fish' | 'reptile' | 'other';
    /** @enum {string} */
    QuestionStatus: 'open' | 'answered' | 'closed';
    CreateQuestionRequest: {
      /** Format: uuid */
      id?: string;
      title: string;
      body: string;
      category: components['schemas']['Category'];
      /** Format: uuid */
      petId?: string | null;
      photoPaths?: string[];
    };
    Question: {
      id: string;
      title: string;
      category: components['schemas']['Category'];
      petSnapshot: components['schemas']['PetSnapshot'] | null;
      photoPaths: string[];
      status: components['schemas']['QuestionStatus'];
      hidden: boolean;
      /** Format: date-time */
      createdAt: string;
      body: string;
      /** @description The first name, or "Former user". */
      askerName: string;
      isAskerDeleted: boolean;
      /** @description Whether the caller asked the question. */
      isOwn: boolean;
      /** @description Null for everyone but the asker. */
      petId: string | null;
      helpfulAnswerId: string | null;
      /** @description Oldest first. */
      answers: components['schemas']['Answer'][];
      permissions: {
        canAnswer: boolean;
        canClose: boolean;
        canMarkHelpful: boolean;
      };
    };
    Answer: {
      id: string;
      questionId: string;
      /** @description Null after the deletion of the vet's account. */
      vet: components['schemas']['VetSummary'] | null;
      body: string;
      hidden: boolean;
      /** Format: date-time */
      createdAt: string;
    };
    SetHelpfulAnswerRequest: {
      /**
       * Format: uuid
       * @description Null removes the mark.
       */
      answerId: string | null;
    };
    CreateAnswerRequest: {
      /** Format: uuid */
      id?: string;
      body: string;
    };
    NotificationPage: {
      items: components['schemas']['InboxNotification'][];
      nextCursor: string | null;
    };
    InboxNotification: {
      id: string;
      kind: components['schemas']['NotificationKind'];
      subjectId: string;
      title: string;
      body: string;
      isRead: boolean;
      /** Format: date-time */
      createdAt: string;
    };
    /** @enum {string} */
    NotificationKind:
      | 'booking_requested'
      | 'booking_accepted'
      | 'booking_declined'
      | 'booking_cancelled'
      | 'booking_rescheduled'
      | 'booking_completed'
      | 'booking_no_show'
      | 'booking_reminder'
      | 'visit_summary'
      | 'review_hidden'
      | 'review_restored'
      | 'answer_new'
      | 'answer_hidden'
      | 'answer_restored'
      | 'question_hidden'
      | 'question_restored'
      | 'article_hidden'
      | 'article_restored'
      | 'vet_verified'
      | 'vet_rejected'
      | 'review_new'
      | 'reminder_due'
      | 'dose_due';
    UnreadSubjects: {
      subjectIds: string[];
    };
    MarkNotificationsReadRequest: {
      /**
       * Format: uuid
       * @description Without it, every notification is marked read.
       */
      subjectId?: string;
    };
    PetPage: {
      items: components['schemas']['Pet'][];
      nextCursor: string | null;
    };
    Pet: {
      id: string;
      ownerId: string;
      name: string;
      species: components['schemas']['Species'];
      breed: string | null;
      sex: components['schemas']['Sex'];
      birthDate: string | null;
      isBirthDateEstimated: boolean;
      /** @description The latest of the dated weights. */
      weightKg: number | null;
      allergies: string | null;
      microchipNo: string | null;
      notes: string | null;
      coverPhotoPath: string | null;
      /** @description The earliest nextDueOn of the vaccinations that are not superseded. */
      nextVaccinationDueOn: string | null;
      /** Format: date-time */
      createdAt: string;
    };
    /** @enum {string} */
    Sex: 'male' | 'female' | 'unknown';
    CreatePetRequest: {
      name: string;
      species: components['schemas']['Species'];
      breed?: string | null;
      sex?: components['schemas']['Sex'];
      /** Format: date */
      birthDate?: string | null;
      isBirthDateEstimated?: boolean;
      allergies?: string | null;
      microchipNo?: string | null;
      notes?: string | null;
      /** Format: uuid */
      id?: string;
      /** @description Stored as today's weight. */
      weightKg?: number | null;
    };
    UpdatePetRequest: {
      name?: string;
      species?: components['schemas']['Species'];
      breed?: string | null;
      sex?: components['schemas']['Sex'];
      /** Format: date */
      birthDate?: string | null;
      isBirthDateEstimated?: boolean;
      allergies?: string | null;
      microchipNo?: string | null;
      notes?: string | null;
      /** @description Stored as today's weight if it differs from the latest. */
      weightKg?: number;
    };
    CreatePetPhotoRequest: {
      /** Format: uuid */
      id?: string;
      path: string;
    };
    PetPhoto: {
      id: string;
      path: string;
      sortOrder: number;
    };
    CreatePetWeightRequest: {
      /**
       * Format: date
       * @description A second weight for a date replaces the first.
       */
      measuredOn: string;
      weightKg: number;
    };
    PetWeight: {
      id: string;
      measuredOn: string;
      weightKg: number;
      /** @description Set when the weight comes from a visit summary. */
      vetName: string | null;
    };
    CreateReviewRequest: {
      /** Format: uuid */
      id?: string;
      stars: number;
      comment?: string | null;
    };
    Review: {
      id: string;
      stars: number;
      comment: string | null;
      /** @description A first name, or "Former user". */
      authorName: string;
      isAuthorDeleted: boolean;
      isOwn: boolean;
      /** Format: date-time */
      createdAt: string;
    };
    ReviewPage: {
      items: components['schemas']['Review'][];
      nextCursor: string | null;
    };
    ReviewSummary: {
      ratingAvg: number | null;
      ratingCount: number;
      /** @description One entry for each value, from 5 stars to 1. */
      distribution: components['schemas']['StarCount'][];
      latestReviews: components['schemas']['Review'][];
      /** @description The caller's latest completed booking with this vet that has no review. */
      unreviewedBookingId: string | null;
    };
    StarCount: {
      stars: number;
      count: number;
    };
    BookingPage: {
      items: components['schemas']['Booking'][];
      nextCursor: string | null;
    };
    Booking: {
      id: string;
      ownerId: string | null;
      vetId: string | null;
      petId: string | null;
      owner: components['schemas']['BookingOwner'] | null;
      vet: components['schemas']['BookingVet'] | null;
      pet: components['schemas']['BookingPet'] | null;
      /** Format: date-time */
      startsAt: string;
      /** Format: date-time */
      endsAt: string;
      /** @description The clinic's zone. */
      timeZone: string;
      reason: string | null;
      status: components['schemas']['BookingStatus'];
      /** @description Whether the request was declined because the vet did not answer it. */
      isExpired: boolean;
      declineReason: string | null;
      cancelledBy: components['schemas']['BookingActor'] | null;
      cancellationReason: string | null;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      expiresAt: string;
      /** Format: date-time */
      acceptedAt: string | null;
      /** Format: date-time */
      completedAt: string | null;
      /**
       * Format: date-time
       * @description When the booking reached its final status.
       */
      closedAt: string | null;
      /**
       * Format: date-time
       * @description Null when the vet cannot read the record.
       */
      recordAccessEndsAt: string | null;
      /** Format: date-time */
      rescheduledFromStartsAt: string | null;
      rescheduledToId: string | null;
      /** Format: date-time */
      rescheduledToStartsAt: string | null;
      reviewStars: number | null;
      permissions: components['schemas']['BookingPermissions'];
    };
    BookingOwner: {
      name: string;
      phone: string | null;
    };
    BookingVet: {
      id: string;
      name: string;
      specialty: components['schemas']['Specialty'];
      clinicName: string;
      photoPath: string | null;
      isVerified: boolean;
      address: string;
      lat: number;
      lng: number;
      clinicPhone: string | null;
    };
    BookingPet: {
      name: string;
      species: components['schemas']['Species'];
      /** @description False for a vet who cannot read the record. */
      hasAllergies: boolean;
      /** @description Absent for the vet. */
      coverPhotoPath?: string | null;
    };
    /** @enum {string} */
    BookingStatus: 'requested' | 'accepted' | 'declined' | 'cancelled' | 'completed' | 'no_show';
    /** @enum {string} */
    BookingActor: 'owner' | 'vet' | 'moderator';
    BookingPermissions: {
      canAccept: boolean;
      canDecline: boolean;
      canCancel: boolean;
      canReschedule: boolean;
      /** @description Whether the caller can set the status completed or no_show. */
      canClose: boolean;
      canReview: boolean;
    };
    CreateBookingRequest: {
      /** Format: uuid */
      id?: string;
      /** Format: uuid */
      vetId: string;
      /** Format: uuid */
      petId: string;
      /** Format: date-time */
      startsAt: string;
      reason?: string | null;
    };
    TransitionBookingRequest: {
      /** @enum {string} */
      status: 'accepted' | 'declined' | 'cancelled' | 'completed' | 'no_show';
      reason?: string | null;
    };
    RescheduleBookingRequest: {
      /** Format: date-time */
      startsAt: string;
    };
    PetRecord: {
      pet: components['schemas']['Pet'];
      /** @description The cover photo is first. */
      photos: components['schemas']['PetPhoto'][];
      /** @description Oldest first. */
      weights: components['schemas']['PetWeight'][];
      /** @description Newest first. */
      vaccinations: components['schemas']['Vaccination'][];
      /** @description Newest first. */
      prescriptions: components['schemas']['Prescription'][];
    };
    Vaccination: {
      id: string;
      petId: string;
      name: string;
      givenOn: string;
      nextDueOn: string | null;
      batchNo: string | null;
      vetName: string | null;
      /** @description True when the pet has a later dose with the same name, ignoring case. */
      isSuperseded: boolean;
      /** @description Null when the vaccination has no reminder. */
      reminderRepeat: components['schemas']['ReminderRepeat'] | null;
    };
    /** @enum {string} */
    ReminderRepeat: 'none' | 'daily' | 'weekly' | 'monthly' | 'yearly';
    Prescription: {
      id: string;
      petId: string;
      drug: string;
      dose: string;
      frequency: string;
      startOn: string;
      endOn: string | null;
      prescribedBy: string | null;
      photoPath: string | null;
      doseTimes: string[];
      /** @description True when the prescription has dose times or doses from earlier ones. */
      hasDoseLog: boolean;
    };
    CreateVaccinationRequest: {
      name: string;
      /** Format: date */
      givenOn: string;
      /** Format: date */
      nextDueOn?: string | null;
      batchNo?: string | null;
      vetName?: string | null;
      /** @description Sets a reminder at 09:00 on nextDueOn. */
      reminderRepeat?: components['schemas']['ReminderRepeat'] | null;
      /** Format: uuid */
      id?: string;
    };
    UpdateVaccinationRequest: {
      name: string;
      /** Format: date */
      givenOn: string;
      /** Format: date */
      nextDueOn?: string | null;
      batchNo?: string | null;
      vetName?: string | null;
      /** @description Sets a reminder at 09:00 on nextDueOn. */
      reminderRepeat?: components['schemas']['ReminderRepeat'] | null;
    };
    CreatePrescriptionRequest: {
      drug: string;
      dose: string;
      frequency: string;
      /** Format: date */
      startOn: string;
      /** Format: date */
      endOn?: string | null;
      prescribedBy?: string | null;
      photoPath?: string | null;
      /** @description Local times of the daily doses of a medication course. */
      doseTimes?: string[];
      /** Format: uuid */
      id?: string;
    };
    UpdatePrescriptionRequest: {
      drug: string;
      dose: string;
      frequency: string;
      /** Format: date */
      startOn: string;
      /** Format: date */
      endOn?: string | null;
      prescribedBy?: string | null;
      photoPath?: string | null;
      /** @description Local times of the daily doses of a medication course. */
      doseTimes?: string[];
    };
    ReminderPage: {
      items: components['schemas']['Reminder'][];
      nextCursor: string | null;
    };
    Reminder: {
      id: string;
      petId: string | null;
      petName: string | null;
      sourceVaccinationId: string | null;
      title: string;
      /** Format: date-time */
      dueAt: string;
      /** Format: date-time */
      occurrenceAt: string;
      repeat: components['schemas']['ReminderRepeat'];
      timeZone: string;
      status: components['schemas']['ReminderStatus'];
      /** Format: date-time */
      lastSentAt: string | null;
    };
    /** @enum {string} */
    ReminderStatus: 'active' | 'done' | 'cancelled';
    CreateReminderRequest: {
      /** Format: uuid */
      id?: string;
      title: string;
      /** Format: date-time */
      dueAt: string;
      repeat: components['schemas']['ReminderRepeat'];
      /** Format: uuid */
      petId?: string | null;
      /** @description The zone in which `dueAt` repeats. By default, the account's. */
      timeZone?: string;
    };
    UpdateReminderRequest: {
      title?: string;
      /** Format: date-time */
      dueAt?: string;
      repeat?: components['schemas']['ReminderRepeat'];
      /** Format: uuid */
      petId?: string | null;
      /** @description The zone in which `dueAt` repeats. By default, the account's. */
      timeZone?: string;
    };
    ReminderOccurrenceRequest: {
      /** Format: date-time */
      occurrenceAt: string;
    };
    ReminderTimeZones: {
      timeZones: string[];
    };
    ChangeReminderTimeZoneRequest: {
      timeZone: string;
    };
    DoseLogPage: {
      items: components['schemas']['DoseLog'][];
      nextCursor: string | null;
    };
    DoseLog: {
      prescriptionId: string;
      petId: string;
      petName: string;
      drug: string;
      dose: string;
      startOn: string;
      endOn: string | null;
      doses: components['schemas']['Dose'][];
    };
    Dose: {
      /** Format: date-time */
      dueAt: string;
      status: components['schemas']['DoseStatus'];
    };
    /** @enum {string} */
    DoseStatus: 'upcoming' | 'due' | 'missed' | 'given' | 'skipped';
    RecordDoseRequest: {
      /** Format: date-time */
      dueAt: string;
      /** @description Null clears the recorded outcome. */
      outcome: components['schemas']['DoseOutcome'] | null;
    };
    /** @enum {string} */
    DoseOutcome: 'given' | 'skipped';
    Health: {
      /** @enum {string} */
      status: 'ok';
    };
    /** @enum {string} */
    ImageSize: 'full' | 'thumbnail';
    SharedPetRecord: {
      pet: components['schemas']['Pet'];
      /** @description The cover photo is first. */
      photos: components['schemas']['PetPhoto'][];
      /** @description Oldest first. */
      weights: components['schemas']['PetWeight'][];
      /** @description Newest first. */
      vaccinations: components['schemas']['Vaccination'][];
      /** @description Newest first. */
      prescriptions: components['schemas']['Prescription'][];
      doseLogs: components['schemas']['DoseLog'][];
    };
    RecordReaderPage: {
      items: components['schemas']['RecordReader'][];
      nextCursor: string | null;
    };
    RecordReader: {
      vet: components['schemas']['VetSummary'];
      /** @description Of the vet's bookings for the pet, the one whose access ends last. */
      bookingId: string;
      /** Format: date-time */
      accessEndsAt: string;
      /** Format: date-time */
      lastOpenedAt: string | null;
    };
    ScheduledNotificationPage: {
      items: components['schemas']['ScheduledNotification'][];
      nextCursor: string | null;
    };
    ScheduledNotification: {
      id: string;
      kind: components['schemas']['NotificationKind'];
      subjectId: string;
      title: string;
      body: string;
      /** Format: date-time */
      fireAt: string;
    };
    ModerationQueues: {
      pendingVets: components['schemas']['QueueSize'];
      reportedPosts: components['schemas']['QueueSize'];
    };
    QueueSize: {
      /** @description Counting stops at 100. */
      count: number;
      /** Format: date-time */
      oldestItemAt: string | null;
    };
    DecisionPage: {
      items: components['schemas']['Decision'][];
      nextCursor: string | null;
    };
    Decision: {
      id: number;
      action: components['schemas']['DecisionAction'];
      moderatorName: string;
      /** @description Null for a decision about a post, and for a deleted vet. */
      vet: components['schemas']['VetSummary'] | null;
      rejectionReason: string | null;
      /** @description Null for a decision about a vet. */
      postType: components['schemas']['PostType'] | null;
      /** @description Also null for a deleted or unpublished post. */
      post: components['schemas']['Post'] | null;
      hideReason: components['schemas']['ReportReason'] | null;
      canRestore: boolean;
      /** Format: date-time */
      createdAt: string;
    };
    /** @enum {string} */
    DecisionAction: 'verify' | 'reject' | 'revoke' | 'hide' | 'dismiss' | 'restore';
    Post: {
      type: components['schemas']['PostType'];
      id: string;
      authorName: string;
      /** @description The name of a review's vet, or the title of an answer's question. */
      parentName: string | null;
      title: string | null;
      body: string | null;
      stars: number | null;
      photoPaths: string[];
      isHidden: boolean;
    };
    /** @enum {string} */
    ReportReason: 'spam' | 'abuse' | 'unsafe_advice' | 'false_information' | 'personal_details' | 'other';
    HidePostRequest: {
      reason: components['schemas']['ReportReason'];
    };
    /** @description An account's second report of a target returns its first report. */
    CreateReportRequest: {
      targetType: components['schemas']['PostType'];
      /** Format: uuid */
      targetId: string;
      reason: components['schemas']['ReportReason'];
    };
    Report: {
      id: string;
      reason: components['schemas']['ReportReason'];
      resolved: boolean;
    };
    ReportedPostPage: {
      items: components['schemas']['ReportedPost'][];
      nextCursor: string | null;
    };
    ReportedPost: {
      post: components['schemas']['Post'];
      reportCount: number;
      /** @description Most frequent first. */
      reasonCounts: {
        reason: components['schemas']['ReportReason'];
        count: number;
      }[];
      /** Format: date-time */
      firstReportedAt: string;
    };
    VerifyVetRequest: {
      /** @description The version that the moderator saw. Any other current version gives 409 submission_changed. */
      version?: string;
    };
    RejectVetRequest: {
      reason: string;
      /** @description The version that the moderator saw. Any other current version gives 409 submission_changed. */
      version?: string;
    };
    RevokeVetRequest: {
      reason: string;
    };
    VetProfilePage: {
      items: components['schemas']['VetProfile'][];
      nextCursor: string | null;
    };
    VetSubmission: {
      id: string;
      name: string;
      specialty: components['schemas']['Specialty'];
      clinicName: string;
      photoPath: string | null;
      status: components['schemas']['VetStatus'];
      rejectionReason: string | null;
      /** Format: date-time */
      submittedAt: string;
      licenceNo: string;
      licencePhotoPath: string;
      clinicPhone: string | null;
      address: string;
      lat: number;
      lng: number;
      timeZone: string;
      feeNote: string | null;
      bio: string;
      isAutoAcceptEnabled: boolean;
      ratingAvg: number | null;
      ratingCount: number;
      /** @description Changes whenever the vet edits the submitted details. */
      version: string;
      /** @description Unlike rejectionReason, it outlasts a resubmission. */
      lastRejectionReason: string | null;
    };
    Schedule: {
      timeZone: string;
      hasRules: boolean;
      requestCount: number;
      /** @description The number of bookings that have ended and are still accepted. */
      unclosedCount: number;
      /** @description Today and the next 29 days. */
      days: components['schemas']['ScheduleDay'][];
    };
    ScheduleDay: {
      date: string;
      /** @description The length of the day's agenda. */
      bookingCount: number;
      /** @description Whether the rules and blocked periods leave the day without slots. */
      isClosed: boolean;
    };
    AffectedBookings: {
      /** @description Requests to decline and accepted bookings to cancel. */
      bookingsToEnd: components['schemas']['Booking'][];
      /** @description Accepted bookings past the cancellation cutoff. */
      bookingsToKeep: components['schemas']['Booking'][];
    };
    CreateBlockedPeriodRequest: {
      /** Format: date */
      startDate: string;
      start: string;
      /** Format: date */
      endDate: string;
      end: string;
      /** Format: uuid */
      id?: string;
      /**
       * @description The ids of bookingsToEnd as the vet saw them. The request fails if it would end another booking.
       * @default []
       */
      bookingIds?: string[];
      reason?: string | null;
    };
    NearbyVetPage: {
      items: components['schemas']['NearbyVet'][];
      nextCursor: string | null;
    };
    NearbyVet: {
      id: string;
      name: string;
      specialty: components['schemas']['Specialty'];
      clinicName: string;
      photoPath: string | null;
      isVerified: boolean;
      lat: number;
      lng: number;
      timeZone: string;
      ratingAvg: number | null;
      ratingCount: number;
      isAutoAcceptEnabled: boolean;
      nextSlots: components['schemas']['Slot'][];
      distanceKm: number;
    };
    Vet: {
      id: string;
      name: string;
      specialty: components['schemas']['Specialty'];
      clinicName: string;
      photoPath: string | null;
      isVerified: boolean;
      lat: number;
      lng: number;
      timeZone: string;
      ratingAvg: number | null;
      ratingCount: number;
      isAutoAcceptEnabled: boolean;
      nextSlots: components['schemas']['Slot'][];
      /** @description Null when the request has no position. */
      distanceKm: number | null;
      address: string;
      clinicPhone: string | null;
      feeNote: string | null;
      bio: string;
      openingHours: components['schemas']['AvailabilityRule'][];
      /** @description Today's opening hours without the blocked periods. */
      openRangesToday: components['schemas']['OpenRange'][];
      isSaved: boolean;
    };
    OpenRange: {
      /** Format: date-time */
      opensAt: string;
      /** Format: date-time */
      closesAt: string;
    };
    FavouriteVetPage: {
      items: components['schemas']['FavouriteVet'][];
      nextCursor: string | null;
    };
    FavouriteVet: {
      id: string;
      name: string;
      specialty: components['schemas']['Specialty'];
      clinicName: string;
      photoPath: string | null;
      isVerified: boolean;
      lat: number;
      lng: number;
      timeZone: string;
      ratingAvg: number | null;
      ratingCount: number;
      isAutoAcceptEnabled: boolean;
      nextSlots: components['schemas']['Slot'][];
      isSaved: boolean;
      /**
       * Format: date-time
       * @description The start of the latest completed booking.
       */
      lastBookingAt: string | null;
      lastBookingPetId: string | null;
    };
    VisitSummaryResult: {
      summary: components['schemas']['VisitSummary'] | null;
    };
    VisitSummary: {
      bookingId: string;
      petId: string;
      /** @description The date of the weight and vaccinations, and the start of the prescriptions. */
      visitedOn: string;
      note: string | null;
      weightKg: number | null;
      vaccinations: components['schemas']['SummaryVaccination'][];
      prescriptions: components['schemas']['SummaryPrescription'][];
      /**
       * Format: date-time
       * @description When the owner added the entries to the pet's record.
       */
      appliedAt: string | null;
    };
    SummaryVaccination: {
      name: string;
      nextDueOn: string | null;
      batchNo: string | null;
    };
    SummaryPrescription: {
      drug: string;
      dose: string;
      frequency: string;
      endOn: string | null;
    };
    CreateVisitSummaryRequest: {
      note?: string | null;
      weightKg?: number | null;
      vaccinations?: {
        name: string;
        /** Format: date */
        nextDueOn?: string | null;
        batchNo?: string | null;
      }[];
      prescriptions?: {
        drug: string;
        dose: string;
        frequency: string;
        /** Format: date */
        endOn?: string | null;
      }[];
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  getAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateAccountRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdateAccountRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  searchCities: {
    parameters: {
      query: {
        query: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CityList'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getNearestCity: {
    parameters: {
      query: {
        lat: number;
        lng: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['City'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  geocodeAddress: {
    parameters: {
      query: {
        address: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['GeocodeResult'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listArticles: {
    parameters: {
      query?: {
        cursor?: string;
        category?: components['schemas']['Category'];
        /** @description Every word must occur, the last one as a prefix. Case and accents are ignored. */
        search?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ArticlePage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createArticle: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateArticleRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Article'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listVetArticles: {
    parameters: {
      query?: {
        cursor?: string;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ArticlePage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listOwnArticles: {
    parameters: {
      query?: {
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ArticlePage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getArticle: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Article'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteArticle: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateArticle: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdateArticleRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Article'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  uploadImage: {
    parameters: {
      query: {
        purpose: components['schemas']['ImagePurpose'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'image/jpeg': string;
        'image/png': string;
        'image/webp': string;
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Upload'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getVetProfile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VetProfile'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  saveVetProfile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SaveVetProfileRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VetProfile'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateAutoAccept: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdateAutoAcceptRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VetProfile'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  registerDeviceToken: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RegisterDeviceTokenRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  sendCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SendCodeRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  verifyCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['VerifyCodeRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SignIn'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  signOut: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getAvailability: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Availability'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  replaceAvailability: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReplaceAvailabilityRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Availability'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listSlots: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VetSlots'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listBlockedPeriods: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BlockedPeriodPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createBlockedPeriod: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateBlockedPeriodRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BlockedPeriod'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteBlockedPeriod: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  blockDate: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        date: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  unblockDate: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        date: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listBlocks: {
    parameters: {
      query?: {
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BlockPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createBlock: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateBlockRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Block'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteBlock: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listAnsweredQuestions: {
    parameters: {
      query?: {
        cursor?: string;
        category?: components['schemas']['Category'];
        /** @description Every word must occur, the last one as a prefix. Case and accents are ignored. */
        search?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['QuestionPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createQuestion: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateQuestionRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Question'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listOpenQuestions: {
    parameters: {
      query?: {
        cursor?: string;
        category?: components['schemas']['Category'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['QuestionPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listOwnQuestions: {
    parameters: {
      query?: {
        cursor?: string;
        category?: components['schemas']['Category'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['QuestionPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getQuestion: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Question'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  closeQuestion: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Question'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  setHelpfulAnswer: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SetHelpfulAnswerRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Question'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createAnswer: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateAnswerRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Answer'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listNotifications: {
    parameters: {
      query?: {
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listUnreadSubjects: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UnreadSubjects'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  markNotificationsRead: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MarkNotificationsReadRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listPets: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PetPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createPet: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreatePetRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Pet'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getPet: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Pet'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deletePet: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updatePet: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdatePetRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Pet'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createPetPhoto: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreatePetPhotoRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PetPhoto'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  setPetCoverPhoto: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
        photoId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deletePetPhoto: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
        photoId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createPetWeight: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreatePetWeightRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PetWeight'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deletePetWeight: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
        weightId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createReview: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateReviewRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Review'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listReviews: {
    parameters: {
      query?: {
        cursor?: string;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReviewPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getReviewSummary: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReviewSummary'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listBookings: {
    parameters: {
      query?: {
        cursor?: string;
        period?: 'upcoming' | 'past';
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createBooking: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateBookingRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Booking'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listUnreviewedBookings: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listBookingRequests: {
    parameters: {
      query?: {
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listUnclosedBookings: {
    parameters: {
      query?: {
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listAgenda: {
    parameters: {
      query: {
        date: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getBooking: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Booking'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  transitionBooking: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TransitionBookingRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Booking'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  rescheduleBooking: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RescheduleBookingRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Booking'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getPetRecord: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PetRecord'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createVaccination: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateVaccinationRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Vaccination'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateVaccination: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
        vaccinationId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdateVaccinationRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Vaccination'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteVaccination: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
        vaccinationId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createPrescription: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreatePrescriptionRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Prescription'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updatePrescription: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
        prescriptionId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdatePrescriptionRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Prescription'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deletePrescription: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
        prescriptionId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listReminders: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReminderPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createReminder: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateReminderRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Reminder'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteReminder: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateReminder: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdateReminderRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Reminder'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  completeOccurrence: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReminderOccurrenceRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Reminder'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  reopenOccurrence: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReminderOccurrenceRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Reminder'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listReminderTimeZones: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReminderTimeZones'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  changeReminderTimeZone: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ChangeReminderTimeZoneRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listTodaysDoses: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DoseLogPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getDoseLog: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DoseLog'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  recordDose: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RecordDoseRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  exportAccountData: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/zip': string;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getImage: {
    parameters: {
      query?: {
        size?: components['schemas']['ImageSize'];
      };
      header?: never;
      path: {
        path: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': string;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getSharedPetRecord: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SharedPetRecord'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listRecordReaders: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RecordReaderPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listScheduledNotifications: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ScheduledNotificationPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getModerationQueues: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ModerationQueues'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listDecisions: {
    parameters: {
      query?: {
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DecisionPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  hidePost: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        targetType: components['schemas']['PostType'];
        targetId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['HidePostRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  dismissReports: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        targetType: components['schemas']['PostType'];
        targetId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  restorePost: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        targetType: components['schemas']['PostType'];
        targetId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createReport: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateReportRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Report'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listReportedPosts: {
    parameters: {
      query?: {
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReportedPostPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  verifyVet: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['VerifyVetRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  rejectVet: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RejectVetRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  revokeVet: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RevokeVetRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listPendingVets: {
    parameters: {
      query?: {
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VetProfilePage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  searchVerifiedVets: {
    parameters: {
      query: {
        /** @description Each word must occur in the name, clinic or licence number. */
        query: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VetProfilePage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getVetSubmission: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VetSubmission'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getSchedule: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Schedule'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listConflictingBookings: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listAffectedBookings: {
    parameters: {
      query: {
        startDate: string;
        start: string;
        endDate: string;
        end: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AffectedBookings'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  searchVets: {
    parameters: {
      query: {
        lat: number;
        lng: number;
        /** @description In kilometres. */
        radius: number;
        specialty?: components['schemas']['Specialty'];
        minRating?: number;
        /** @description Each word must occur in the vet's or the clinic's name. */
        name?: string;
        sort?: 'distance' | 'earliestSlot';
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NearbyVetPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getVet: {
    parameters: {
      query?: {
        lat?: number;
        lng?: number;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Vet'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listFavouriteVets: {
    parameters: {
      query?: {
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['FavouriteVetPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  addFavouriteVet: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  removeFavouriteVet: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getVisitSummary: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VisitSummaryResult'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createVisitSummary: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateVisitSummaryRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VisitSummary'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  applyVisitSummary: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VisitSummary'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
}
