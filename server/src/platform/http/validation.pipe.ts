import { type ArgumentMetadata, Injectable, type PipeTransform } from '@nestjs/common';
import { z } from 'zod';
import { createValidationError } from '../errors.js';

const MAX_FIELD_ERROR_COUNT = 20;

/** Nest's StandardSchemaValidationPipe omits the name of a path parameter from its issues; this names it. */
@Injectable()
export class ValidationPipe implements PipeTransform {
  transform(value: unknown, { schema, data: parameterName, type }: ArgumentMetadata): unknown {
    if (!(schema instanceof z.ZodType)) {
      return value;
    }
    const result = schema.safeParse(value);
    if (result.success) {
      return result.data;
    }
    const fieldErrors: Record<string, string> = {};
    for (const issue of result.error.issues.slice(0, MAX_FIELD_ERROR_COUNT)) {
      fieldErrors[issue.path.join('.') || (parameterName ?? type)] ??= issue.message;
    }
    throw createValidationError(fieldErrors);
  }
}
