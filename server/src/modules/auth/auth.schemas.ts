import { z } from 'zod';
import { emailSchema } from '../../platform/validation/text.schemas.js';
import { accountSchema } from '../accounts/accounts.schemas.js';

export const sendCodeSchema = z.object({ email: emailSchema }).meta({ id: 'SendCodeRequest' });
export type SendCodeRequest = z.output<typeof sendCodeSchema>;

const codeSchema = z
  .string()
  .transform((code) => code.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'must have 6 digits'));

export const verifyCodeSchema = z
  .object({ email: emailSchema, code: codeSchema })
  .meta({ id: 'VerifyCodeRequest' });
export type VerifyCodeRequest = z.output<typeof verifyCodeSchema>;

export const signInSchema = z
  .object({ token: z.string(), account: accountSchema.nullable() })
  .meta({ id: 'SignIn' });
export type SignIn = z.input<typeof signInSchema>;
