import { randomUUID } from 'node:crypto';
import { signedIn, testAccess } from '../../testing';
import { connect, startThread } from '../../testing/chat';

async function written(owner, server) {
  const thread = await startThread(server, owner);
  const secret = `Private words ${randomUUID()}`;
  const { send, socket } = await connect(server, owner);
  await send(thread.id, secret);
  socket.close();
  return { ...thread, secret };
}

testAccess('chat', {
  'GET /conversations': { expect: { ...signedIn(200), owner: 200 }, arrange: written },
  'POST /conversations': {
    expect: { ...signedIn(200), owner: 200 },
    async arrange(owner, server) {
      const { professional, secret } = await written(owner, server);
      return { secret, body: { professional_id: professional.professionalId } };
    },
  },
  'GET /conversations/{id}': {
    expect: { ...signedIn(404), owner: 200 },
    async arrange(owner, server) {
      const { id, secret } = await written(owner, server);
      return { secret, url: `/conversations/${id}` };
    },
  },
  'GET /messages': {
    expect: { ...signedIn(404), owner: 200 },
    async arrange(owner, server) {
      const { id, secret } = await written(owner, server);
      return { secret, url: `/messages?conversation_id=${id}` };
    },
  },
});
