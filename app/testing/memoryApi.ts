import { http } from '@api/client';
import { queryClient } from '@api/queryClient';
import { signIn } from '@api/services/auth';
import { useConnection } from '@store/connection';
import { useSession } from '@store/session';
import { AxiosError } from 'axios';
import { createFakeAuth, TEST_ACCOUNT } from './fakeAuth';
import { accountRoutes } from './memoryApiAccount';

class Refused extends Error {
  constructor(status, code, message) {
    super(message);
    this.reply = { status, data: code ? { code, message } : '' };
  }
}

/** Ends a handler with an error reply. With no code, the reply is a proxy's and not ours. */
export function refuse(status, code?, message = code) {
  throw new Refused(status, code, message);
}

function match(pattern, call) {
  const expression = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const found = expression.exec(call);
  return found && { ...found.groups };
}

/**
 * Puts an in-memory API behind the app's real HTTP client, signed out and with an empty cache.
 * Call it in `beforeEach`. A subject is a function that adds its routes, from a file of its own:
 *
 *     export const slotRoutes = api => api.route('GET /slots/:id', ({ params, caller }) => …);
 *     const api = installMemoryApi(slotRoutes);
 *     await api.signIn();
 *     api.once('POST /appointments', () => refuse(409, 'slot_taken', 'Slot just taken'));
 *
 * A handler gets `{body, params, query, caller}` and returns the reply's body.
 */
export function installMemoryApi(...subjects) {
  const routes = [];
  const api = {
    auth: createFakeAuth(),
    offline: false,
    /** Every request that reached the API, as `{call: 'GET /account', body, caller}`. */
    requests: [],
    callsTo: call => api.requests.filter(request => request.call === call),
    /** A later route hides an earlier one. An `open` route needs no sign-in. */
    route: (pattern, handler, { open = false } = {}) =>
      void routes.unshift({ pattern, handler, open }),
    /** Answers the next such request only, whatever its token. */
    once: (pattern, handler) => void routes.unshift({ pattern, handler, open: true, once: true }),
    /** Signs the app in, as the fixed account unless given another `id` or `role`. */
    signIn(identity?) {
      if (identity) api.once('POST /auth/login', () => api.auth.issue(identity));
      return signIn({ email: TEST_ACCOUNT.email, password: TEST_ACCOUNT.password });
    },
  };

  async function answer(config) {
    const [path, search] = config.url.split('?');
    const call = `${config.method.toUpperCase()} ${path}`;
    const claims = api.auth.verify(config.headers.Authorization?.replace('Bearer ', ''));
    const request = {
      call,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      query: { ...Object.fromEntries(new URLSearchParams(search)), ...config.params },
      caller: claims && { id: claims.sub, role: claims.role },
      signInId: claims?.sid,
    };
    api.requests.push(request);
    const route = routes.find(({ pattern }) => match(pattern, call));
    if (!route) refuse(404, 'not_found', `The in-memory API has no route for ${call}.`);
    if (route.once) routes.splice(routes.indexOf(route), 1);
    if (!route.open && !claims) refuse(401, 'signed_out', 'Sign in again.');
    const data = await route.handler({ ...request, params: match(route.pattern, call) });
    return data === undefined
      ? { status: 204, data: '' }
      : { status: 200, data: JSON.stringify(data) };
  }

  http.defaults.adapter = async config => {
    if (api.offline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const reply = await answer(config).catch(error => error.reply ?? Promise.reject(error));
    const response = { ...reply, statusText: '', headers: {}, config };
    if (config.validateStatus(reply.status)) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  useSession.setState({ status: 'signedOut', account: null, ending: null });
  useConnection.setState({ online: true });
  // The cache's own timer would keep Jest running.
  const defaults = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    ...defaults,
    queries: { ...defaults.queries, gcTime: Infinity, retryDelay: 0 },
  });
  queryClient.clear();
  for (const addRoutes of [accountRoutes, ...subjects]) addRoutes(api, refuse);
  return api;
}
