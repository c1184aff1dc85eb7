import websocket from '@fastify/websocket';
import { sendFrameSchema, tempIdSchema, type SendFrame } from '@marea/core';
import type { FastifyError, FastifyRequest } from 'fastify';
import { ApiError, signedOut, tooManyRequests } from '../errors';
import { Caller } from '../http/access';
import { asApiError } from '../http/errorReplies';
import type { Routes } from '../subject';
import { Hub } from './hub';
import { sendMessage } from './messages';
import { MessageStore } from './messageStore';
import { Peer } from './peer';

/** Far above the longest message, so that a merely long one is refused in words. */
export const MAX_FRAME_BYTES = 256 * 1024;

function parseJson(text: string): { tempId?: unknown } | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function readFrame(json: unknown): SendFrame {
  const { data, error } = sendFrameSchema.safeParse(json);
  if (error) throw new ApiError(400, 'invalid_input', error.issues[0]!.message);
  return data;
}

/** Answers frames one by one, in order, and reads no more from the network meanwhile. */
function answerInTurn({ socket }: Peer, answer: (text: string) => Promise<void>): void {
  let queue = Promise.resolve();
  let waiting = 0;
  socket.on('message', data => {
    waiting++;
    socket.pause();
    queue = queue.then(async () => {
      await answer(String(data));
      if (--waiting === 0) socket.resume();
    });
  });
}

export const socketRoutes: Routes = async app => {
  const hub = new Hub(app.services);
  const store = new MessageStore(app.services.database.asServer);
  const countFrame = app.createRateLimit({ max: app.services.settings.REQUESTS_PER_MINUTE });
  await hub.start();
  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    preClose: async () => hub.stop(),
    // After a frame that breaks the protocol or the size limit, ws closes with the fitting code.
    errorHandler: (err, _socket, request) => request.log.debug({ err }, 'A socket failed'),
  });

  async function answer(peer: Peer, request: FastifyRequest, text: string): Promise<void> {
    const json = parseJson(text);
    try {
      const limit = await countFrame(request);
      if (!limit.isAllowed && limit.isExceeded) throw tooManyRequests(limit.ttlInSeconds);
      const frame = readFrame(json);
      const message = await sendMessage(store, peer.caller, frame, peer.id);
      peer.send({ type: 'message.ack', tempId: frame.tempId, ...message });
    } catch (err) {
      const { status, code, message } = asApiError(err as FastifyError);
      if (status >= 500) request.log.error({ err }, 'A message could not be stored');
      const tempId = tempIdSchema.safeParse(json?.tempId).data ?? null;
      peer.send({ type: 'message.error', tempId, code, message });
      if (status === 401) peer.signOut();
    }
  }

  app.get<{ Querystring: { token?: string | string[] } }>(
    '/ws',
    {
      websocket: true,
      // A browser cannot give a socket a header, so this route checks the token itself.
      config: { access: 'public' },
      async onRequest(request) {
        const caller = Caller.fromToken(app.services, request.query.token?.toString());
        if (!caller) throw signedOut();
        request.caller = caller;
      },
      async preHandler(request) {
        await request.caller.role();
      },
    },
    (socket, request) => {
      const peer = new Peer(socket, request.caller);
      hub.add(peer);
      answerInTurn(peer, text => answer(peer, request, text));
    },
  );
};
