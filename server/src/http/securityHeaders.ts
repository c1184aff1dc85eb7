import type { FastifyInstance } from 'fastify';

function headersFor(publicUrl: string): Record<string, string> {
  const policy = [
    "default-src 'self'",
    // react-native-web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "media-src 'self' blob:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ];
  return {
    'content-security-policy': policy.join('; '),
    'cache-control': 'no-store',
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-resource-policy': 'same-origin',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    ...(publicUrl.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
  };
}

/** The same on every reply, so they are worked out once. A route may set its own `cache-control`. */
export function addSecurityHeaders(app: FastifyInstance): void {
  let headers: Record<string, string> | undefined;
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.headers((headers ??= headersFor(app.services.publicUrl())));
    done();
  });
}
