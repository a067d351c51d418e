// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const limits = {
  CreateAccountRequest: { name: 80, timeZone: 64, phone: 30, city: 200 },
  UpdateAccountRequest: { name: 80, timeZone: 64, phone: 30, city: 200 },
  SendCodeRequest: { email: 254 },
  VerifyCodeRequest: { email: 254 },
  RegisterDeviceTokenRequest: { deviceToken: 200 },
  ReplaceAvailabilityRequest: { rules: 42 },
  SaveVetProfileRequest: {
    name: 80,
    licenceNo: 40,
    clinicName: 100,
    clinicPhone: 30,
    address: 300,
    timeZone: 64,
    feeNote: 120,
    bio: 1000,
  },
  CreateVaccinationRequest: { name: 80, batchNo: 40, vetName: 80 },
  UpdateVaccinationRequest: { name: 80, batchNo: 40, vetName: 80 },
  CreatePrescriptionRequest: { drug: 80, dose: 60, frequency: 80, prescribedBy: 80, doseTimes: 6 },
  UpdatePrescriptionRequest: { drug: 80, dose: 60, frequency: 80, prescribedBy: 80, doseTimes: 6 },
  CreatePetRequest: { name: 60, breed: 60, allergies: 300, microchipNo: 30, notes: 1000 },
  UpdatePetRequest: { name: 60, breed: 60, allergies: 300, microchipNo: 30, notes: 1000 },
  CreateReminderRequest: { title: 120, timeZone: 64 },
  UpdateReminderRequest: { title: 120, timeZone: 64 },
  ChangeReminderTimeZoneRequest: { timeZone: 64 },
} as const;
