import { Param } from '@nestjs/common';
import { idSchema } from '../validation/text.schemas.js';

export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
