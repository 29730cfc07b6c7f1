import { describeValidationError, getErrorMessage } from '@cutline/shared';
import type { ErrorRequestHandler } from 'express';
import type { z } from 'zod';
import type { Logger } from '../services';

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success)
    throw new ApiError(400, 'invalid_request', describeValidationError(result.error));
  return result.data;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  function toApiError(error: unknown, method: string, path: string): ApiError {
    if (error instanceof ApiError) return error;
    if (error instanceof URIError)
      return new ApiError(400, 'invalid_request', 'The path has invalid percent-encoding.');
    // Later path segments can be share codes or calendar tokens, which must stay out of the logs.
    logger.error('Request failed', {
      method,
      route: path.split('/')[1],
      error: getErrorMessage(error),
    });
    return new ApiError(503, 'unavailable', 'The service is temporarily unavailable.');
  }

  return (error: unknown, request, response, _next) => {
    const { status, code, message } = toApiError(error, request.method, request.path);
    response.status(status).json({ error: { code, message } });
  };
}
