import type { components } from './schema';

export type Schemas = components['schemas'];
export type ErrorCode = Schemas['ErrorResponse']['code'];
export type Account = Schemas['Account'];
