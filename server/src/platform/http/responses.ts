import { applyDecorators, HttpCode, HttpStatus, SerializeOptions } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';

/** Documents the response and serializes it with `schema`, which drops every field that it does not list. */
export function JsonResponse(schema: z.ZodType, status: HttpStatus = HttpStatus.OK): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    SerializeOptions({ schema: z.compile(schema) }),
    ApiResponse({ status, standardSchema: schema }),
  );
}

export function CreatedResponse(schema: z.ZodType): MethodDecorator {
  return JsonResponse(schema, HttpStatus.CREATED);
}

export function EmptyResponse(): MethodDecorator {
  return applyDecorators(HttpCode(HttpStatus.NO_CONTENT), ApiResponse({ status: HttpStatus.NO_CONTENT }));
}

export function FileResponse(mediaType: string): MethodDecorator {
  return ApiResponse({
    status: HttpStatus.OK,
    content: { [mediaType]: { schema: { type: 'string', format: 'binary' } } },
  });
}
