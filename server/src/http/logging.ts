import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import { sqlState } from '../db/errors';
import type { Settings } from '../settings';

export interface LogStream {
  write(line: string): void;
}

/**
 * Keeps an error's kind, code and place, and drops its message: those of databases, parsers and
 * mail servers quote the very text that they failed on.
 */
export function describeError(error: unknown): {
  type: string;
  message: string;
  stack: string;
  code?: string;
} {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const stack = error.stack ?? '';
  const start = stack.indexOf(error.message);
  const frames = start < 0 ? [] : stack.slice(start + error.message.length).match(/^ +at .*/gm);
  return {
    type: error.constructor.name,
    code: sqlState(error),
    message: '',
    stack: frames?.join('\n') ?? '',
  };
}

export function loggerOptions(
  settings: Settings,
  stream?: LogStream,
): FastifyServerOptions['logger'] {
  return {
    level: settings.LOG_LEVEL,
    stream,
    serializers: {
      err: describeError,
      // The route's pattern, since an address can hold a token or a search.
      req: (request: FastifyRequest) => ({
        method: request.method,
        url: request.routeOptions?.url,
      }),
    },
    hooks: {
      // Pino and Fastify copy an error's message into the line's own.
      logMethod([first, message], write) {
        const error = first instanceof Error ? first : (first as { err?: Error } | undefined)?.err;
        const quotesError = error && (message === undefined || message === error.message);
        write.call(this, first, quotesError ? 'An error occurred' : message);
      },
    },
  };
}
