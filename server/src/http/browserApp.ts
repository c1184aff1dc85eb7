import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError, notFound } from '../errors';

/** Serves the built browser app under /app/. Any address there that is no file is one of its screens. */
export async function serveBrowserApp(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(fastifyStatic, {
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
  });

  const hidden = { schema: { hide: true } };
  for (const path of ['/', '/app'])
    app.get(path, hidden, (_request, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) => {
    const path = request.params['*'];
    const isFile = /\.\w+$/.test(path);
    const file = isFile ? path : 'index.html';
    if (file.includes('..') || !existsSync(join(folder, file)))
      throw isFile
        ? notFound('That file')
        : new ApiError(404, 'not_built', 'The browser app has not been built. Run npm start.');
    // The build puts a hash of its content in the name of everything under assets/.
    const caching = file.startsWith('assets/') ? 'public, max-age=31536000, immutable' : 'no-cache';
    return reply
      .header('cache-control', caching)
      .header('vary', 'accept-encoding')
      .sendFile(file, folder);
  });
}
