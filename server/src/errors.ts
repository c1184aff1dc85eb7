/** Refuses a request with `{code, message}`. The message is shown to her as it is. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** Stops a command with a message that tells the operator what to change. */
export class SetupError extends Error {}

export const signedOut = (): ApiError =>
  new ApiError(401, 'signed_out', 'You are signed out. Sign in again to continue.');

export const notFound = (what: string): ApiError =>
  new ApiError(404, 'not_found', `${what} was not found.`);

export function tooManyRequests(waitSeconds: number): ApiError {
  const minutes = Math.ceil(waitSeconds / 60);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new ApiError(429, 'too_many_requests', `Too many tries. Try again in ${wait}.`, {
    'retry-after': String(Math.ceil(waitSeconds)),
  });
}
