// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const limits = {
  CreateAccountRequest: { name: 80, timeZone: 64, phone: 30, city: 200 },
  UpdateAccountRequest: { name: 80, timeZone: 64, phone: 30, city: 200 },
  SendCodeRequest: { email: 254 },
  VerifyCodeRequest: { email: 254 },
  RegisterDeviceTokenRequest: { deviceToken: 200 },
} as const;
