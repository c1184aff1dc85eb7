import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { refusal, startTestServer, tablesHolding, type TestServer } from '../../testing';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const LIST = '/admin/deletion-requests';

test('only an admin completes a deletion, which erases the account and can be repeated', async () => {
  const [admin, her, other] = [await server.admin(), await server.member(), await server.member()];
  const request = (await her.post('/account/deletion')).body;
  const url = `${LIST}/${request.id}`;
  expect(await other.patch(url, { status: 'done' })).toMatchObject(refusal(403, 'forbidden'));
  expect(await admin.patch(url, { status: 'pending' })).toMatchObject(
    refusal(400, 'invalid_input'),
  );
  expect((await admin.get(LIST)).body.items).toEqual([request]);
  expect(await tablesHolding(server, her.id)).toContain('accounts');

  const done = { ...request, status: 'done' };
  expect((await admin.patch(url, { status: 'done' })).body).toEqual(done);
  expect((await admin.patch(url, { status: 'done' })).body).toEqual(done);
  expect(await tablesHolding(server, her.id)).toEqual(['deletion_requests']);
  expect((await admin.get(LIST)).body.items).toEqual([]);
  expect((await admin.get(`${LIST}?status=done`)).body.items).toEqual([done]);
});

test('an account that asked for nothing cannot be erased', async () => {
  const [admin, her] = [await server.admin(), await server.member()];
  for (const id of [her.id, randomUUID()])
    expect(await admin.patch(`${LIST}/${id}`, { status: 'done' })).toMatchObject(
      refusal(404, 'not_found'),
    );
  expect((await her.get('/account')).status).toBe(200);
});
