import { randomUUID } from 'node:crypto';
import { TEST_ACCOUNT } from './fakeAuth';

/** The sign-in and account routes. `api.account` is what `GET /account` answers. */
export function accountRoutes(api, refuse) {
  const { auth } = api;
  const open = (pattern, handler) => api.route(pattern, handler, { open: true });
  api.account = {
    email: TEST_ACCOUNT.email,
    email_confirmed: true,
    pending_email: null,
    has_password: true,
    needs_current_password: true,
    created_at: '2026-01-01T00:00:00.000Z',
  };
  api.deletionRequests = [];

  open('POST /auth/signup', () =>
    refuse(409, 'email_taken', 'That address already has an account.'),
  );
  open('POST /auth/login', ({ body }) =>
    auth.accepts(body)
      ? auth.issue()
      : refuse(401, 'wrong_credentials', 'The email address or password is wrong.'),
  );
  open(
    'POST /auth/refresh',
    ({ body }) => auth.refresh(body.refresh_token) ?? refuse(401, 'signed_out', 'Sign in again.'),
  );
  open('POST /auth/logout', ({ body, signInId }) => {
    for (const [token, { sid }] of auth.signIns) {
      if (token === body.refresh_token || sid === signInId) auth.signIns.delete(token);
    }
  });
  open('POST /auth/deletion-check', ({ body }) => ({
    deleted: api.deletionRequests.some(request => request.user_id === body.account_id),
  }));
  open('POST /auth/magic-link', () => {});
  open('POST /auth/magic-link/verify', () =>
    refuse(400, 'link_invalid', 'This link has been used or has expired.'),
  );

  api.route('GET /account', ({ caller }) => ({ ...api.account, ...caller }));
  api.route('GET /account/export', ({ caller }) => ({
    exported_at: new Date().toISOString(),
    account: { ...api.account, ...caller },
  }));
  api.route('POST /account/deletion', ({ caller }) => {
    const requested_at = new Date().toISOString();
    const request = { id: randomUUID(), user_id: caller.id, status: 'pending', requested_at };
    api.deletionRequests.push(request);
    auth.endEverySignIn();
    return request;
  });
}
