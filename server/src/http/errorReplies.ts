import { LIMITS } from '@marea/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isPassingFailure, POLICY_VIOLATION, SIGN_IN_ENDED, sqlState } from '../db/errors';
import { ApiError, signedOut } from '../errors';

export const forbidden = (): ApiError =>
  new ApiError(403, 'forbidden', 'Your account may not do that.');

function invalidInput({ validation, validationContext }: FastifyError): ApiError {
  const { message = 'Invalid input', instancePath = '' } = validation?.[0] ?? {};
  const field = instancePath.slice(1).replaceAll('/', '.') || validationContext;
  // Our own messages are whole sentences that name their field. Zod's do neither.
  return new ApiError(
    400,
    'invalid_input',
    message.endsWith('.') ? message : `${field}: ${message}.`,
  );
}

export function asApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return invalidInput(error);
  switch (sqlState(error)) {
    case SIGN_IN_ENDED:
      return signedOut();
    case POLICY_VIOLATION:
      return forbidden();
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return new ApiError(
        413,
        'too_large',
        `A request can hold at most ${LIMITS.jsonBodyBytes / 2 ** 20} MB.`,
      );
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return new ApiError(415, 'unsupported_type', 'Send the body as application/json.');
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return new ApiError(400, 'invalid_input', 'The body is not valid JSON.');
  }
  if (error.statusCode && error.statusCode < 500)
    return new ApiError(error.statusCode, 'invalid_input', error.message);
  if (isPassingFailure(error))
    return new ApiError(
      503,
      'unavailable',
      'The server is unavailable just now. Try again shortly.',
    );
  return new ApiError(
    500,
    'server_error',
    'Something went wrong on the server. Try again shortly.',
  );
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, headers } = asApiError(error);
  if (status >= 500) request.log.error({ err: error, req: request }, 'A request failed');
  void reply.code(status).headers(headers).type('application/json').send({ code, message });
}
