import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { LIMITS } from '@marea/core';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { notFound, SetupError } from '../errors';
import type { Settings } from '../settings';
import { replyWithError } from './errorReplies';
import { loggerOptions, type LogStream } from './logging';
import { addSecurityHeaders } from './securityHeaders';
import { WebSocketOnlyRequest } from './upgrades';

function readCertificate({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
}: Settings): { cert: Buffer; key: Buffer } | null {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return null;
  try {
    const pair = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new SetupError(`Cannot use TLS_CERT_FILE and TLS_KEY_FILE: ${(error as Error).message}`);
  }
}

/** A Fastify instance with what every reply shares, and no routes yet. */
export function createApp(settings: Settings, logStream?: LogStream): FastifyInstance {
  const http = { IncomingMessage: WebSocketOnlyRequest };
  const certificate = readCertificate(settings);
  const app = Fastify({
    ...(certificate ? { https: { ...certificate, ...http } } : { http }),
    trustProxy: settings.TLS_PROXY ?? false,
    bodyLimit: LIMITS.jsonBodyBytes,
    logger: loggerOptions(settings, logStream),
    frameworkErrors: replyWithError,
    // A request that arrives during shutdown is served, and its connection then closed.
    return503OnClosing: false,
  }) as unknown as FastifyInstance;

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw notFound('That address');
  });

  // Many clients name a type on a POST with nothing in it.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );

  // Node hands over the connection of any request for a WebSocket, and then never closes it.
  app.addHook('onResponse', ({ raw }, _reply, done) => {
    if ((raw as WebSocketOnlyRequest).upgrade) raw.socket.destroy();
    done();
  });

  addSecurityHeaders(app);
  return app;
}
