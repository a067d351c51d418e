import { z } from 'zod';
import { createRequiredTextSchema } from '../../platform/validation/text.schemas.js';

export const registerDeviceTokenSchema = z
  .object({ deviceToken: createRequiredTextSchema(200) })
  .meta({ id: 'RegisterDeviceTokenRequest' });
export type RegisterDeviceTokenRequest = z.output<typeof registerDeviceTokenSchema>;
