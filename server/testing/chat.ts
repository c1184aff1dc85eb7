import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, vi } from 'vitest';
import WebSocket from 'ws';
import { approvedProfessional } from './booking';
import type { Person, TestServer } from './server';

export const until = check => vi.waitFor(check, { timeout: 20_000, interval: 10 });

/** A real socket to a test server, which keeps every frame that it gets. */
export async function connect(server: TestServer, person: { access_token: string }, options = {}) {
  const address = `${server.url.replace('http', 'ws')}/ws?token=${person.access_token}`;
  const socket = new WebSocket(address, options);
  const frames = [];
  socket.on('message', data => frames.push(JSON.parse(String(data))));
  const closed = new Promise(resolve => socket.once('close', resolve));
  await once(socket, 'open');

  const replies = () => frames.filter(frame => 'tempId' in frame);
  let asked = 0;
  async function ask(text: string) {
    const turn = asked++;
    socket.send(text);
    await until(() => expect(replies().length).toBeGreaterThan(turn));
    return replies()[turn];
  }
  return {
    socket,
    frames,
    /** Resolves to the closing code. */
    closed,
    ask,
    send: (conversationId, body, tempId = randomUUID()) =>
      ask(JSON.stringify({ type: 'message.send', tempId, conversationId, body })),
    pushed: () => frames.filter(frame => frame.type === 'message.new'),
  };
}

/** An empty thread between a member and a new, approved professional. */
export async function startThread(server: TestServer, owner?: Person) {
  const member = owner ?? (await server.member());
  const professional = await approvedProfessional(server);
  const { status, body } = await member.post('/conversations', {
    professional_id: professional.professionalId,
  });
  expect(status).toBe(200);
  return { member, professional, id: body.id as string };
}
